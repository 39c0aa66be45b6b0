import type { LockResult, MicSession, OpenRecording } from '@/types/session'
import type { Moment } from '@/types/time'
import type { GuardState } from '../guard/guardState'
import { applyRules, type Transition } from '../guard/transition'
import { debounceAlert, getAlertKey, type AlertKind } from './alertDebounce'

function getAlertKind({
  session,
  alertPolicy,
}: OpenRecording): AlertKind | null {
  if (!alertPolicy.alertsEnabled || alertPolicy.isTrusted) return null
  if (session.lockResult === 'not_silenced') return 'notBlocked'
  if (session.outcome === 'blocked') return 'blocked'
  return session.outcome === 'alerted' ? 'started' : null
}

function raiseAlert(
  state: GuardState,
  kind: AlertKind | null,
  session: MicSession,
  now: Moment
): Transition {
  if (kind === null || !state.settings.alertsEnabled) return { state }
  const isSoundAllowed = state.settings.alertSound && kind !== 'blocked'
  const { alertSeries, alert } = debounceAlert(
    state.alertSeries,
    { kind, session, isSoundAllowed },
    now
  )
  return {
    state: { ...state, alertSeries },
    effects: alert ? [{ type: 'postAlert', alert }] : [],
  }
}

export function alertOnStart(
  state: GuardState,
  recording: OpenRecording
): Transition {
  const { session, start } = recording
  return raiseAlert(state, getAlertKind(recording), session, start)
}

/**
 * After the start, only a change to `not_silenced` notifies. A "blocked"
 * notification is withdrawn as soon as it stops being true.
 */
export function alertOnLockResult(
  state: GuardState,
  recording: OpenRecording,
  previousResult: LockResult,
  now: Moment
): Transition {
  const { session } = recording
  if (session.lockResult === previousResult) return { state }
  const kind =
    session.lockResult === 'not_silenced' ? getAlertKind(recording) : null
  const key = getAlertKey('blocked', session)
  return applyRules(state, [
    (current) => ({
      state: current,
      effects:
        previousResult === 'silenced' ? [{ type: 'cancelAlert', key }] : [],
    }),
    (current) => raiseAlert(current, kind, session, now),
  ])
}
