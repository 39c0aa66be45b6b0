import { shallow } from 'zustand/vanilla/shallow'
import { getEffectiveLock, type GuardState } from '@/features/guard/guardState'
import { getLockProblem, getStatusBadge } from '@/features/lock/lockStatus'
import { getLockTestResult } from '@/features/lock/lockTest'
import { listOpenIntervals } from '@/features/monitoring/interval'
import { createLocalizer, selectLanguage } from '@/i18n/createLocalizer'
import type { GuardStatus } from '@/types/bridge'
import type { RuntimeResources } from './runtimeResources'

/** Keeps the identity of an unchanged value, so that its subscribers do not render. */
function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next
}

export function publishState(
  { stores }: RuntimeResources,
  state: GuardState,
  status: GuardStatus
): void {
  const { isServiceRunning, hasMicrophonePermission, now } = status
  stores.apps.setState({
    apps: state.apps,
    hasScanned: state.usageFlags.hasScannedApps,
  })
  stores.guard.setState((previous) => ({
    loadStatus: 'ready',
    settings: state.settings,
    isRetentionDefaulted: state.isRetentionDefaulted,
    badge: getStatusBadge(state, status),
    lock: reuseIfEqual(previous.lock, getEffectiveLock(state)),
    lockProblem: getLockProblem(state, status),
    guardStatus: status,
    microphonePermission: hasMicrophonePermission
      ? 'granted'
      : (state.usageFlags.microphoneRefusal ?? 'unrequested'),
    openRecordings: reuseIfEqual(
      previous.openRecordings,
      isServiceRunning ? state.openRecordings : []
    ),
    openIntervals: reuseIfEqual(
      previous.openIntervals,
      listOpenIntervals(state.monitoring, isServiceRunning, now.bootCount)
    ),
    purgeCutoff: state.purgeCutoff,
    guardInterruption: state.monitoring.interruption,
    lockTestResult: getLockTestResult(state),
  }))
}

/** Does nothing until a screen has asked for the history. */
export function publishHistory({ stores, repository }: RuntimeResources): void {
  if (stores.history.getState().loadStatus === 'notRequested') return
  stores.history.setState({
    sessionPages: repository.sessions.getLoadedPages(),
    intervalPages: repository.intervals.getLoadedPages(),
  })
}

export function publishLocalizer({ platform, stores }: RuntimeResources): void {
  const preferences = platform.getLocalePreferences()
  const { language, uses24HourClock } = stores.system.getState().localizer
  if (
    language !== selectLanguage(preferences.languageCodes) ||
    uses24HourClock !== preferences.uses24HourClock
  ) {
    stores.system.setState({ localizer: createLocalizer(preferences) })
  }
}
