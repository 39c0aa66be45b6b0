import uuid from 'react-native-uuid'
import type { AppIndex } from '@/types/app'
import type { CaptureStatus, LockMode } from '@/types/lock'
import type { StartEvent } from '@/types/nativeEvent'
import type {
  AlertPolicy,
  ClosedSession,
  LockResult,
  OpenRecording,
} from '@/types/session'
import type { Moment } from '@/types/time'
import { toIsoTime, toWholeSeconds } from '@/utils/time'
import { getElapsedMs, getEventMoment } from '../guard/moment'
import { deriveOutcome } from './outcome'

const SESSION_ID_NAMESPACE = '6f1c2b0e-8d53-4a7e-9c41-3b7a5e2d9f10'

/** What Android reported about one recording and about our lock, in one snapshot. */
export interface RecordingObservation {
  isSilenced: boolean
  lockMode: LockMode
  captureStatus: CaptureStatus
}

function isLockPaused(observation: RecordingObservation): boolean {
  return (
    observation.lockMode === 'locked' &&
    observation.captureStatus === 'paused_for_call'
  )
}

function getInitialLockResult(observation: RecordingObservation): LockResult {
  if (observation.isSilenced) {
    return observation.captureStatus === 'held' ? 'silenced' : null
  }
  return observation.lockMode === 'locked' && !isLockPaused(observation)
    ? 'not_silenced'
    : null
}

function getNextLockResult(
  lockResult: LockResult,
  observation: RecordingObservation
): LockResult {
  if (lockResult === 'not_silenced' || observation.isSilenced) return lockResult
  // `released` means that the lock attempt has not reported its result yet.
  return observation.captureStatus === 'released'
    ? null
    : getInitialLockResult(observation)
}

export function createRecording(
  event: StartEvent,
  lockMode: LockMode,
  alertPolicy: AlertPolicy,
  apps: AppIndex
): OpenRecording {
  const { sessionKey, silenced, captureStatus, foregroundPackage } = event
  const observation = { isSilenced: silenced, lockMode, captureStatus }
  const lockResult = getInitialLockResult(observation)
  const hasAppEntry = foregroundPackage !== null && apps.has(foregroundPackage)
  return {
    sessionKey,
    start: getEventMoment(event),
    isSilenced: silenced,
    alertPolicy,
    session: {
      // Derived from the key, so that a replayed event yields the same row.
      id: uuid.v5(sessionKey, SESSION_ID_NAMESPACE) as string,
      startedAt: event.at,
      endedAt: null,
      durationSec: null,
      attributedPackage: event.package || null,
      foregroundPackage,
      foregroundLabel: hasAppEntry ? null : event.foregroundLabel,
      source: event.source,
      outcome: deriveOutcome(alertPolicy, lockResult),
      lockStateAtStart: lockMode,
      lockResult,
      wasSilenced: silenced,
      wasLockPaused: isLockPaused(observation),
      screenOn: event.screenOn,
      duringCall: event.duringCall,
      inputDevice: event.inputDevice,
      candidatePackages: event.candidatePackages,
      userConfirmedPackage: null,
    },
  }
}

export function observeRecording(
  recording: OpenRecording,
  observation: RecordingObservation
): OpenRecording {
  const { session, alertPolicy } = recording
  const lockResult = getNextLockResult(session.lockResult, observation)
  return {
    ...recording,
    isSilenced: observation.isSilenced,
    session: {
      ...session,
      lockResult,
      outcome: deriveOutcome(alertPolicy, lockResult),
      wasSilenced: session.wasSilenced || observation.isSilenced,
      wasLockPaused: session.wasLockPaused || isLockPaused(observation),
    },
  }
}

/** `isEndObserved` is false when the recording may have stopped at any time before or after `end`. */
export function toClosedSession(
  { session, start }: OpenRecording,
  end: Moment,
  isEndObserved: boolean
): ClosedSession {
  const durationMs = isEndObserved ? getElapsedMs(start, end) : null
  return {
    ...session,
    endedAt: toIsoTime(end.epochMs),
    durationSec: durationMs === null ? null : toWholeSeconds(durationMs),
  }
}
