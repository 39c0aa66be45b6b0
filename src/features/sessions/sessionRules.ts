import type { CaptureStatus } from '@/types/lock'
import type { NativeMicEvent, StartEvent } from '@/types/nativeEvent'
import type { OpenRecording } from '@/types/session'
import type { Moment } from '@/types/time'
import { alertOnLockResult, alertOnStart } from '../alerts/alertRules'
import { addSessionToSummary } from '../alerts/unlockSummary'
import { updateApp } from '../apps/appEntries'
import { getEffectiveLock, type GuardState } from '../guard/guardState'
import { getEventMoment } from '../guard/moment'
import { applyRules, type Rule, type Transition } from '../guard/transition'
import { addSessionToLockTest } from '../lock/lockTest'
import { applyLastRecordingEnd } from '../lock/lockTransitions'
import { getAlertPolicy } from './outcome'
import { createRecording, observeRecording, toClosedSession } from './recording'

function findRecording(
  state: GuardState,
  sessionKey: string
): OpenRecording | undefined {
  return state.openRecordings.find((open) => open.sessionKey === sessionKey)
}

export function startRecording(
  state: GuardState,
  event: StartEvent
): Transition {
  if (!state.settings.guardEnabled || findRecording(state, event.sessionKey)) {
    return { state }
  }
  const { settings, apps, openRecordings } = state
  const policy = getAlertPolicy(event, settings, apps)
  const lockMode = getEffectiveLock(state).mode
  const recording = createRecording(event, lockMode, policy, apps)
  return alertOnStart(
    {
      ...state,
      openRecordings: [...openRecordings, recording],
      apps: event.package
        ? updateApp(apps, event.package, { lastSeenAt: event.at })
        : apps,
    },
    recording
  )
}

function applyObservation(
  state: GuardState,
  previous: OpenRecording,
  captureStatus: CaptureStatus,
  now: Moment
): Transition {
  const recording = observeRecording(previous, {
    isSilenced: previous.isSilenced,
    lockMode: getEffectiveLock(state).mode,
    captureStatus,
  })
  const openRecordings = state.openRecordings.map((open) =>
    open.sessionKey === recording.sessionKey ? recording : open
  )
  return alertOnLockResult(
    { ...state, openRecordings },
    recording,
    previous.session.lockResult,
    now
  )
}

export function updateRecording(
  state: GuardState,
  event: NativeMicEvent
): Transition {
  const recording = findRecording(state, event.sessionKey)
  if (!recording) return { state }
  const session = {
    ...recording.session,
    inputDevice: event.inputDevice,
    duringCall: recording.session.duringCall || event.duringCall,
  }
  return applyObservation(
    state,
    { ...recording, session, isSilenced: event.silenced },
    event.captureStatus,
    getEventMoment(event)
  )
}

/** Judges the recordings that were already open against the result of a lock attempt. */
export function applyCaptureStatusToRecordings(
  state: GuardState,
  captureStatus: CaptureStatus,
  now: Moment
): Transition {
  return applyRules(
    state,
    state.openRecordings.map(
      (recording) => (current) =>
        applyObservation(current, recording, captureStatus, now)
    )
  )
}

function closeRecording(
  state: GuardState,
  sessionKey: string,
  end: Moment,
  isEndObserved: boolean
): Transition {
  const recording = findRecording(state, sessionKey)
  if (!recording) return { state }
  const session = toClosedSession(recording, end, isEndObserved)
  const openRecordings = state.openRecordings.filter(
    (open) => open !== recording
  )
  const { lock, unlockSummary, lockTest } = state
  // A lock test's recording is not the one that the user allowed.
  const isLastRecording = openRecordings.length === 0 && lockTest === null
  return {
    state: {
      ...state,
      openRecordings,
      lock: isLastRecording ? applyLastRecordingEnd(lock, end) : lock,
      unlockSummary:
        unlockSummary && addSessionToSummary(unlockSummary, session),
      lockTest: lockTest && addSessionToLockTest(lockTest, recording),
    },
    effects: [{ type: 'storeSession', session }],
  }
}

export function stopRecording(
  state: GuardState,
  event: NativeMicEvent
): Transition {
  return closeRecording(state, event.sessionKey, getEventMoment(event), true)
}

/**
 * Closes every open session with an unknown duration, because its stop will not
 * be reported. None stays "blocked": it may have received audio unobserved.
 */
export function closeOrphanedRecordings(
  state: GuardState,
  now: Moment
): Transition {
  return applyRules(
    state,
    state.openRecordings.flatMap((recording): Rule[] => [
      (current) =>
        applyObservation(
          current,
          { ...recording, isSilenced: false },
          'released',
          now
        ),
      (current) => closeRecording(current, recording.sessionKey, now, false),
    ])
  )
}
