import type { Moment } from '@/types/time'
import { getLockTestRemainingMs } from '../lock/lockTest'
import { evaluateLock, getAllowanceRemainingMs } from '../lock/lockTransitions'
import { findNextScheduleEdge } from '../lock/schedule'
import type { GuardState } from './guardState'

/** Applies every rule that depends on the time alone. */
export function evaluateTime(state: GuardState, now: Moment): GuardState {
  const { lock, lockTest, settings } = state
  const isLockTestRunning =
    lockTest !== null && getLockTestRemainingMs(lockTest, now) > 0
  return {
    ...state,
    lock: evaluateLock(lock, settings, now),
    lockTest: isLockTestRunning ? lockTest : null,
  }
}

/** The `elapsedRealtimeMs` at which `evaluateTime` next changes anything; Infinity for never. */
export function getNextTimeRuleDeadline(
  { lock, lockTest, settings }: GuardState,
  now: Moment
): number {
  const edgeMs = settings.guardEnabled
    ? findNextScheduleEdge(settings, now.epochMs)
    : undefined
  const remainingMs = Math.min(
    edgeMs === undefined ? Infinity : edgeMs - now.epochMs,
    lock.mode === 'temp' ? getAllowanceRemainingMs(lock, now) : Infinity,
    lockTest ? getLockTestRemainingMs(lockTest, now) : Infinity
  )
  return now.elapsedRealtimeMs + remainingMs
}
