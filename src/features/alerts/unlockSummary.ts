import type { UnlockSummary } from '@/types/guardRecords'
import type { ClosedInterval } from '@/types/monitoring'
import type { ClosedSession } from '@/types/session'
import type { Moment } from '@/types/time'
import { toWholeSeconds } from '@/utils/time'
import type { GuardState } from '../guard/guardState'
import type { Transition } from '../guard/transition'
import { toClosedSession } from '../sessions/recording'

const EMPTY_SUMMARY: UnlockSummary = {
  recordingCount: 0,
  blockedCount: 0,
  firstStartedAt: null,
  totalDurationSec: 0,
  gapCount: 0,
  totalGapSec: 0,
}

/** The screen can turn on and off again without an unlock; the summary then continues. */
export function beginUnlockSummary(state: GuardState): Transition {
  if (!state.settings.guardEnabled) return { state }
  const unlockSummary = state.unlockSummary ?? EMPTY_SUMMARY
  return { state: { ...state, unlockSummary } }
}

export function addSessionToSummary(
  summary: UnlockSummary,
  session: ClosedSession
): UnlockSummary {
  if (session.outcome === 'trusted') return summary
  const { firstStartedAt, totalDurationSec } = summary
  return {
    ...summary,
    recordingCount: summary.recordingCount + 1,
    blockedCount:
      summary.blockedCount + (session.outcome === 'blocked' ? 1 : 0),
    firstStartedAt:
      firstStartedAt !== null && firstStartedAt < session.startedAt
        ? firstStartedAt
        : session.startedAt,
    totalDurationSec:
      totalDurationSec === null || session.durationSec === null
        ? null
        : totalDurationSec + session.durationSec,
  }
}

export function addGapToSummary(
  summary: UnlockSummary,
  gap: ClosedInterval
): UnlockSummary {
  const gapMs = Date.parse(gap.endedAt) - Date.parse(gap.startedAt)
  return {
    ...summary,
    gapCount: summary.gapCount + 1,
    totalGapSec: summary.totalGapSec + toWholeSeconds(gapMs),
  }
}

/** A recording that is still open counts with its duration so far. */
export function finishUnlockSummary(
  state: GuardState,
  now: Moment
): Transition {
  if (state.unlockSummary === null) return { state }
  const summary = state.openRecordings
    .map((recording) => toClosedSession(recording, now, true))
    .reduce(addSessionToSummary, state.unlockSummary)
  const shouldPost =
    state.settings.unlockSummaryEnabled &&
    summary.recordingCount + summary.gapCount > 0
  return {
    state: { ...state, unlockSummary: null },
    effects: shouldPost ? [{ type: 'postUnlockSummary', summary }] : [],
  }
}

export function clearUnlockSummary(
  summary: UnlockSummary | null
): UnlockSummary | null {
  return summary && EMPTY_SUMMARY
}
