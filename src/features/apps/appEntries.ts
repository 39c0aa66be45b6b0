import type { AppEntry, AppIndex, InstalledApp } from '@/types/app'
import type { MicSession } from '@/types/session'

/** Returns `apps` itself when `packageName` has no entry. */
export function updateApp(
  apps: AppIndex,
  packageName: string,
  changes: Partial<AppEntry>
): AppIndex {
  const app = apps.get(packageName)
  return app ? new Map(apps).set(packageName, { ...app, ...changes }) : apps
}

/** Trust goes with the entry: another app could take the package name. */
export function removeApp(
  apps: AppIndex,
  packageName: string | null
): AppIndex {
  if (packageName === null || !apps.has(packageName)) return apps
  const remainingApps = new Map(apps)
  remainingApps.delete(packageName)
  return remainingApps
}

/** Returns `apps` itself when the entries are the same, so that nothing is written or rendered. */
function replaceEntries(apps: AppIndex, entries: AppEntry[]): AppIndex {
  const isUnchanged =
    entries.length === apps.size &&
    entries.every((entry) => entry === apps.get(entry.packageName))
  return isUnchanged
    ? apps
    : new Map(entries.map((entry) => [entry.packageName, entry]))
}

export function mapLastSeenTimes(
  apps: AppIndex,
  getLastSeenAt: (app: AppEntry) => string | null
): AppIndex {
  const entries = [...apps.values()].map((app) => {
    const lastSeenAt = getLastSeenAt(app)
    return lastSeenAt === app.lastSeenAt ? app : { ...app, lastSeenAt }
  })
  return replaceEntries(apps, entries)
}

/** Derives each `lastSeenAt` again, so that it never reveals a deleted session. */
export function deriveLastSeenTimes(
  apps: AppIndex,
  sessions: readonly MicSession[]
): AppIndex {
  const latestStarts = new Map<string | null, string>()
  for (const { attributedPackage, startedAt } of sessions) {
    if (startedAt > (latestStarts.get(attributedPackage) ?? '')) {
      latestStarts.set(attributedPackage, startedAt)
    }
  }
  return mapLastSeenTimes(
    apps,
    ({ packageName }) => latestStarts.get(packageName) ?? null
  )
}

function isSameInstallation(
  entry: AppEntry | undefined,
  installed: InstalledApp
): entry is AppEntry {
  return entry?.firstInstallTime === installed.firstInstallTime
}

/** `newlyGrantedApps` is empty for the first scan, which has nothing to compare with. */
export function mergeScan(
  apps: AppIndex,
  installedApps: readonly InstalledApp[],
  { isFirstScan, scannedAt }: { isFirstScan: boolean; scannedAt: string }
): { apps: AppIndex; newlyGrantedApps: AppEntry[] } {
  const newlyGrantedApps: AppEntry[] = []
  const entries = installedApps.map((installed) => {
    const { packageName, micGranted, iconUri } = installed
    const label = installed.label.trim() || packageName
    const stored = apps.get(packageName)
    const previous = isSameInstallation(stored, installed) ? stored : undefined
    if (
      previous?.label === label &&
      previous.micGranted === micGranted &&
      previous.iconUri === iconUri
    ) {
      return previous
    }
    const isNewlyGranted = !isFirstScan && micGranted && !previous?.micGranted
    const entry = {
      ...installed,
      label,
      trusted: previous?.trusted ?? false,
      isNew: isNewlyGranted || (micGranted && previous?.isNew === true),
      lastSeenAt: previous?.lastSeenAt ?? null,
      updatedAt: scannedAt,
    }
    if (isNewlyGranted) newlyGrantedApps.push(entry)
    return entry
  })
  return { apps: replaceEntries(apps, entries), newlyGrantedApps }
}
