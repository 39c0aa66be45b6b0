import type { RetentionDays } from '@/types/settings'
import { getRetentionCutoff } from '../retention/retention'

/** `currentDays` is null when the stored value was unreadable, so that sessions of any age can exist. */
export function isRetentionShortened(
  currentDays: RetentionDays | null,
  requestedDays: RetentionDays
): boolean {
  return currentDays === null || requestedDays < currentDays
}

export function countSessionsBeyondRetention(
  sessions: readonly { endedAt: string }[],
  retentionDays: RetentionDays,
  nowMs: number
): number {
  const cutoff = getRetentionCutoff(retentionDays, nowMs)
  return sessions.filter(({ endedAt }) => endedAt < cutoff).length
}
