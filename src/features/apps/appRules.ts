import type { InstalledApp } from '@/types/app'
import type { Moment } from '@/types/time'
import { toIsoTime } from '@/utils/time'
import type { GuardState } from '../guard/guardState'
import type { Transition } from '../guard/transition'
import { mergeScan, updateApp } from './appEntries'

export function applyScan(
  state: GuardState,
  installedApps: readonly InstalledApp[],
  { now, isAppVisible }: { now: Moment; isAppVisible: boolean }
): Transition {
  const isFirstScan = !state.usageFlags.hasScannedApps
  const { apps, newlyGrantedApps } = mergeScan(state.apps, installedApps, {
    isFirstScan,
    scannedAt: toIsoTime(now.epochMs),
  })
  const usageFlags = isFirstScan
    ? { ...state.usageFlags, hasScannedApps: true }
    : state.usageFlags
  const { alertsEnabled, onboardingDone } = state.settings
  const shouldNotify = alertsEnabled && onboardingDone && !isAppVisible
  return {
    state: { ...state, apps, usageFlags },
    effects: shouldNotify
      ? newlyGrantedApps.map((app) => ({ type: 'postNewPermission', app }))
      : [],
  }
}

/** Throws when `packageName` has no entry, as after an uninstall. */
export function setTrust(
  state: GuardState,
  packageName: string,
  trusted: boolean,
  now: Moment
): Transition {
  if (!state.apps.has(packageName)) {
    throw new Error(`No app entry for packageName "${packageName}"`)
  }
  const updatedAt = toIsoTime(now.epochMs)
  const apps = updateApp(state.apps, packageName, { trusted, updatedAt })
  return { state: { ...state, apps } }
}
