import type { ClosedSession } from '@/types/session'
import { MINUTE_MS } from '@/utils/time'
import { getSessionBadge } from '../sessions/sessionBadge'

export const MIN_FOLDED_SESSION_COUNT = 3
const MAX_PAUSE_MS = MINUTE_MS

/** Whether two neighbouring sessions can share a row. One whose end was not observed keeps its own row. */
export function canFoldSessions(
  newer: ClosedSession,
  older: ClosedSession
): boolean {
  return (
    newer.attributedPackage === older.attributedPackage &&
    newer.userConfirmedPackage === older.userConfirmedPackage &&
    newer.durationSec !== null &&
    older.durationSec !== null &&
    Date.parse(newer.startedAt) - Date.parse(older.endedAt) <= MAX_PAUSE_MS &&
    getSessionBadge(newer) === getSessionBadge(older)
  )
}
