import type { AppIndex } from '@/types/app'
import type { StartEvent } from '@/types/nativeEvent'
import type { AlertPolicy, LockResult, SessionOutcome } from '@/types/session'
import type { Settings } from '@/types/settings'

function isTrustedApp(apps: AppIndex, packageName: string): boolean {
  return apps.get(packageName)?.trusted === true
}

/** A candidate holds the permission, so a foreground app without it never qualifies. */
function hasOnlyTrustedCandidates(event: StartEvent, apps: AppIndex): boolean {
  const { foregroundPackage, candidatePackages, keyboardPackage } = event
  return (
    event.screenOn &&
    foregroundPackage !== null &&
    isTrustedApp(apps, foregroundPackage) &&
    candidatePackages.includes(foregroundPackage) &&
    candidatePackages.every(
      (candidate) =>
        candidate === keyboardPackage || isTrustedApp(apps, candidate)
    )
  )
}

export function getAlertPolicy(
  event: StartEvent,
  settings: Settings,
  apps: AppIndex
): AlertPolicy {
  return {
    isTrusted: event.package
      ? isTrustedApp(apps, event.package)
      : settings.skipAlertForTrustedForeground &&
        hasOnlyTrustedCandidates(event, apps),
    isUnknownMuted: !event.package && !settings.alertUnknown,
    alertsEnabled: settings.alertsEnabled,
  }
}

export function deriveOutcome(
  policy: AlertPolicy,
  lockResult: LockResult
): SessionOutcome {
  if (policy.isTrusted) return 'trusted'
  if (policy.isUnknownMuted) return 'silent'
  if (lockResult === 'silenced') return 'blocked'
  return policy.alertsEnabled ? 'alerted' : 'silent'
}
