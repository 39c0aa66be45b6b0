import type { Moment } from '@/types/time'
import { clearUnlockSummary } from '../alerts/unlockSummary'
import { mapLastSeenTimes } from '../apps/appEntries'
import { restartIntervals } from '../monitoring/intervalRules'
import { INITIAL_GUARD_STATE, type GuardState } from './guardState'

/** Removes every trace of closed sessions; trust, settings and open sessions stay. */
export function clearHistoryTraces(state: GuardState, now: Moment): GuardState {
  return {
    ...state,
    apps: mapLastSeenTimes(state.apps, () => null),
    monitoring: restartIntervals(state.monitoring, now),
    alertSeries: [],
    unlockSummary: clearUnlockSummary(state.unlockSummary),
  }
}

/** The cursor stays, so that no event from before the reset is processed again. */
export function resetState({ queueCursor }: GuardState): GuardState {
  return { ...INITIAL_GUARD_STATE, queueCursor }
}

export function confirmOpenSessionApp(
  state: GuardState,
  sessionId: string,
  userConfirmedPackage: string | null
): GuardState {
  const openRecordings = state.openRecordings.map((open) =>
    open.session.id === sessionId
      ? { ...open, session: { ...open.session, userConfirmedPackage } }
      : open
  )
  return { ...state, openRecordings }
}
