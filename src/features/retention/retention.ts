import { subDays } from 'date-fns/subDays'
import type { ClockReference } from '@/types/guardRecords'
import type { Moment } from '@/types/time'
import { DAY_MS, toIsoTime } from '@/utils/time'
import { getElapsedMs } from '../guard/moment'

/** A smaller difference between the clocks is accepted at once; the phone may have been off. */
const CLOCK_TOLERANCE_MS = 14 * DAY_MS
/** A larger difference is accepted after it has lasted this much running time. */
const CLOCK_CONFIRMATION_MS = 7 * DAY_MS

/** Records that ended before `cutoff` are expired; those after `horizon` were dated by a wrong clock. */
export interface RetentionRange {
  cutoff: string
  horizon: string
}

export function getRetentionCutoff(
  retentionDays: number,
  nowMs: number
): string {
  return subDays(nowMs, retentionDays).toISOString()
}

/** Follows the wall clock while it is plausible, and the monotonic clock while it is not. */
export function advanceClockReference(
  reference: ClockReference | null,
  now: Moment
): ClockReference {
  const accepted = { moment: now, disagreementMs: null }
  if (reference === null) return accepted
  const runningMs = getElapsedMs(reference.moment, now) ?? now.elapsedRealtimeMs
  const expectedEpochMs = reference.moment.epochMs + runningMs
  if (Math.abs(now.epochMs - expectedEpochMs) <= CLOCK_TOLERANCE_MS) {
    return accepted
  }
  const disagreementMs =
    reference.disagreementMs === null ? 0 : reference.disagreementMs + runningMs
  return disagreementMs >= CLOCK_CONFIRMATION_MS
    ? accepted
    : { moment: { ...now, epochMs: expectedEpochMs }, disagreementMs }
}

export function getRetentionRange(
  retentionDays: number,
  reference: ClockReference,
  now: Moment
): RetentionRange {
  const epochTimesMs = [reference.moment.epochMs, now.epochMs]
  return {
    cutoff: getRetentionCutoff(retentionDays, Math.min(...epochTimesMs)),
    horizon: toIsoTime(Math.max(...epochTimesMs) + CLOCK_TOLERANCE_MS),
  }
}

/**
 * Judges one page, in closing order. The purge ends at the first retained
 * record, so a record that a wrong clock dated in the past stays as long as its
 * predecessors do; one dated in the future goes with the next expired record.
 */
export function countExpiredRecords(
  records: readonly { endedAt: string }[],
  { cutoff, horizon }: RetentionRange
): { expiredCount: number; hasRetainedRecord: boolean } {
  let expiredCount = 0
  for (const [index, { endedAt }] of records.entries()) {
    if (endedAt < cutoff) expiredCount = index + 1
    else if (endedAt <= horizon)
      return { expiredCount, hasRetainedRecord: true }
  }
  return { expiredCount, hasRetainedRecord: false }
}
