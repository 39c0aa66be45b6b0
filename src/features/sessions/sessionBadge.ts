import type { MicSession, SessionOutcome } from '@/types/session'

export type SessionBadge = SessionOutcome | 'notBlocked'

/** A lock that lost outweighs the outcome, also for a trusted app. */
export function getSessionBadge(session: MicSession): SessionBadge {
  return session.lockResult === 'not_silenced' ? 'notBlocked' : session.outcome
}
