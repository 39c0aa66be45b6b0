import type { GuardStatus } from '@/types/bridge'
import type { MonitoringState } from '@/types/guardRecords'
import type { CaptureStatus } from '@/types/lock'
import type { GapCause, MonitoringInterval } from '@/types/monitoring'
import type { NativeEvent, ServiceStartedEvent } from '@/types/nativeEvent'
import type { Moment } from '@/types/time'
import { toIsoTime } from '@/utils/time'
import { addGapToSummary } from '../alerts/unlockSummary'
import type { GuardState } from '../guard/guardState'
import { getElapsedMs } from '../guard/moment'
import { applyRules, type Transition } from '../guard/transition'
import {
  closeInterval,
  createInterval,
  estimateUnreportedGap,
  moveIntervalStart,
} from './interval'

/** Events that only a running service sends. */
const SERVICE_EVENT_TYPES: ReadonlySet<NativeEvent['type']> = new Set([
  'serviceStarted',
  'start',
  'update',
  'stop',
  'screenOff',
  'deviceUnlocked',
])

function updateMonitoring(
  state: GuardState,
  changes: Partial<MonitoringState>
): GuardState {
  return { ...state, monitoring: { ...state.monitoring, ...changes } }
}

export function recordServiceEvent(
  state: GuardState,
  type: NativeEvent['type'],
  now: Moment
): Transition {
  return SERVICE_EVENT_TYPES.has(type)
    ? { state: updateMonitoring(state, { lastServiceEvent: now }) }
    : { state }
}

/** Ends the interval in `slot` at `endedAt`, and replaces it with `next`. */
function replaceInterval(
  previousState: GuardState,
  slot: 'coverage' | 'locked',
  endedAt: string,
  next: MonitoringInterval | null
): Transition {
  const interval = closeInterval(previousState.monitoring[slot], endedAt)
  let state = updateMonitoring(previousState, { [slot]: next })
  if (interval === null) return { state }
  if (interval.cause === 'stopped_by_android') {
    state = updateMonitoring(state, { interruption: interval })
  }
  if (interval.kind === 'gap' && state.unlockSummary) {
    const unlockSummary = addGapToSummary(state.unlockSummary, interval)
    state = { ...state, unlockSummary }
  }
  return { state, effects: [{ type: 'storeInterval', interval }] }
}

function endWatchedInterval(
  state: GuardState,
  gap: MonitoringInterval
): Transition {
  const { coverage } = state.monitoring
  if (coverage?.kind !== 'watched') return { state }
  return applyRules(state, [
    (current) => replaceInterval(current, 'locked', gap.startedAt, null),
    (current) => replaceInterval(current, 'coverage', gap.startedAt, gap),
  ])
}

export function beginGap(
  state: GuardState,
  startedAt: string,
  cause: GapCause
): Transition {
  return endWatchedInterval(state, createInterval('gap', startedAt, cause))
}

function beginWatchedInterval(state: GuardState, at: string): Transition {
  return replaceInterval(state, 'coverage', at, createInterval('watched', at))
}

/** A watched interval that is still open at a service start ended with the death of its process. */
export function applyServiceStart(
  state: GuardState,
  event: ServiceStartedEvent
): Transition {
  const gap = estimateUnreportedGap(state.monitoring, event)
  return applyRules(state, [
    (current) => (gap ? endWatchedInterval(current, gap) : { state: current }),
    (current) => beginWatchedInterval(current, event.at),
  ])
}

export function applyCaptureStatusToIntervals(
  state: GuardState,
  { at, captureStatus }: { at: string; captureStatus: CaptureStatus }
): Transition {
  const { coverage, locked } = state.monitoring
  const isHeld = captureStatus === 'held' && coverage?.kind === 'watched'
  if (isHeld === (locked !== null)) return { state }
  const next = isHeld ? createInterval('locked', at) : null
  return replaceInterval(state, 'locked', at, next)
}

/** The dropped events can include service and capture changes, so `status` decides what follows the gap. */
export function applyQueueOverflow(
  state: GuardState,
  { at, droppedSince }: { at: string; droppedSince: string },
  { isServiceRunning, captureStatus }: GuardStatus
): Transition {
  return applyRules(state, [
    (current) => beginGap(current, droppedSince, 'queue_overflow'),
    (current) =>
      isServiceRunning ? beginWatchedInterval(current, at) : { state: current },
    (current) => applyCaptureStatusToIntervals(current, { at, captureStatus }),
  ])
}

/** Moves the open intervals with the wall clock, so that they keep their true length. */
export function applyClockChange(state: GuardState, now: Moment): Transition {
  const { coverage, locked, lastServiceEvent } = state.monitoring
  const elapsedMs = lastServiceEvent && getElapsedMs(lastServiceEvent, now)
  if (coverage?.kind !== 'watched' || !lastServiceEvent || elapsedMs === null) {
    return { state }
  }
  const offsetMs = now.epochMs - lastServiceEvent.epochMs - elapsedMs
  return {
    state: updateMonitoring(state, {
      coverage: moveIntervalStart(coverage, offsetMs),
      locked: locked && moveIntervalStart(locked, offsetMs),
      lastServiceEvent: {
        ...lastServiceEvent,
        epochMs: lastServiceEvent.epochMs + offsetMs,
      },
    }),
  }
}

export function restartIntervals(
  monitoring: MonitoringState,
  now: Moment
): MonitoringState {
  const restart = (
    interval: MonitoringInterval | null
  ): MonitoringInterval | null =>
    interval &&
    createInterval(interval.kind, toIsoTime(now.epochMs), interval.cause)
  return {
    ...monitoring,
    coverage: restart(monitoring.coverage),
    locked: restart(monitoring.locked),
    interruption: null,
  }
}
