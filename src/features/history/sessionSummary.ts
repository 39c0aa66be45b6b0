import type { ClosedSession, MicSession } from '@/types/session'

export type SessionGroup = readonly [ClosedSession, ...ClosedSession[]]

export interface SessionTotals {
  sessionCount: number
  /** The sum of the known durations. */
  knownSeconds: number
  unknownDurationCount: number
}

const NOTE_CONDITIONS = {
  screenOff: (session: MicSession) => !session.screenOn,
  silenced: (session: MicSession) => session.lockResult === 'silenced',
  partlySilenced: (session: MicSession) =>
    session.wasSilenced && session.lockResult !== 'silenced',
  lockPaused: (session: MicSession) => session.wasLockPaused,
}
export type SessionNote = keyof typeof NOTE_CONDITIONS

export function sumSessions(sessions: readonly MicSession[]): SessionTotals {
  let knownSeconds = 0
  let unknownDurationCount = 0
  sessions.forEach(({ durationSec }) => {
    if (durationSec === null) unknownDurationCount += 1
    else knownSeconds += durationSec
  })
  return { sessionCount: sessions.length, knownSeconds, unknownDurationCount }
}

/** Each note that applies, with the number of `sessions` that it applies to. */
export function countNotes(
  sessions: readonly MicSession[]
): { note: SessionNote; noteCount: number }[] {
  return (Object.keys(NOTE_CONDITIONS) as SessionNote[])
    .map((note) => ({
      note,
      noteCount: sessions.filter(NOTE_CONDITIONS[note]).length,
    }))
    .filter(({ noteCount }) => noteCount > 0)
}

/** Null when `endedAt` is only the time at which Guard restarted or stopped. */
function getObservedEnd(session: ClosedSession): string | null {
  return session.durationSec === null ? null : session.endedAt
}

/** The earliest start and the latest observed end. */
export function getTimeSpan(sessions: SessionGroup): {
  startedAt: string
  endedAt: string | null
} {
  let { startedAt } = sessions[0]
  let endedAt: string | null = null
  for (const session of sessions) {
    const end = getObservedEnd(session)
    if (session.startedAt < startedAt) startedAt = session.startedAt
    if (end !== null && (endedAt === null || end > endedAt)) endedAt = end
  }
  return { startedAt, endedAt }
}
