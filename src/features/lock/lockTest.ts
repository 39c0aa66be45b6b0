import type { LockTestResult } from '@/types/lock'
import type { OpenRecording } from '@/types/session'
import type { Moment } from '@/types/time'
import { MINUTE_MS } from '@/utils/time'
import type { GuardState, LockTest } from '../guard/guardState'

export const LOCK_TEST_TIMEOUT_MINUTES = 10

/** One recording that received audio outweighs any number of silenced ones. */
const RESULTS_BY_PRECEDENCE: readonly LockTestResult[] = [
  'notSilenced',
  'silenced',
  'inconclusive',
]

function getRecordingResult({ session }: OpenRecording): LockTestResult {
  if (session.lockResult === 'not_silenced') return 'notSilenced'
  return session.lockResult === 'silenced' ? 'silenced' : 'inconclusive'
}

export function addSessionToLockTest(
  lockTest: LockTest,
  recording: OpenRecording
): LockTest {
  if (recording.start.elapsedRealtimeMs < lockTest.start.elapsedRealtimeMs) {
    return lockTest
  }
  const results = [lockTest.closedResult, getRecordingResult(recording)]
  const closedResult =
    RESULTS_BY_PRECEDENCE.find((result) => results.includes(result)) ??
    'noRecording'
  return { ...lockTest, closedResult }
}

export function getLockTestResult({
  lockTest,
  openRecordings,
}: GuardState): LockTestResult | null {
  return (
    lockTest &&
    openRecordings.reduce(addSessionToLockTest, lockTest).closedResult
  )
}

export function getLockTestRemainingMs(
  lockTest: LockTest,
  now: Moment
): number {
  const elapsedMs = now.elapsedRealtimeMs - lockTest.start.elapsedRealtimeMs
  return LOCK_TEST_TIMEOUT_MINUTES * MINUTE_MS - elapsedMs
}
