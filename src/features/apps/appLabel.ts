import type { AppIndex } from '@/types/app'
import type { MicSession } from '@/types/session'

/** An app that is no longer installed shows its package name. */
export function getAppLabel(apps: AppIndex, packageName: string): string {
  return apps.get(packageName)?.label ?? packageName
}

export function getForegroundLabel(
  apps: AppIndex,
  session: MicSession
): string | null {
  if (session.foregroundPackage === null) return null
  return session.foregroundLabel ?? getAppLabel(apps, session.foregroundPackage)
}
