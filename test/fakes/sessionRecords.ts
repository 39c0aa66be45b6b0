import { INITIAL_GUARD_STATE } from '@/features/guard/guardState'
import { createGuardRepository } from '@/services/storage/guardRepository'
import type { KeyValueStorage } from '@/types/platform'
import type { ClosedSession } from '@/types/session'
import { toIsoTime } from '@/utils/time'

/** An unattributed, alerted session of 30 seconds, unless `fields` says otherwise. */
export function createClosedSession(
  start: string | number,
  fields: Partial<ClosedSession> = {}
): ClosedSession {
  const startMs = new Date(start).getTime()
  return {
    id: `session-${startMs}`,
    startedAt: toIsoTime(startMs),
    endedAt: toIsoTime(startMs + (fields.durationSec ?? 30) * 1000),
    durationSec: 30,
    attributedPackage: null,
    foregroundPackage: null,
    foregroundLabel: null,
    source: 'mic',
    outcome: 'alerted',
    lockStateAtStart: 'unlocked',
    lockResult: null,
    wasSilenced: false,
    wasLockPaused: false,
    screenOn: true,
    duringCall: false,
    inputDevice: 'built_in',
    candidatePackages: [],
    userConfirmedPackage: null,
    ...fields,
  }
}

/** Appends `sessions`, oldest first, through the real repository. */
export async function storeSessions(
  storage: KeyValueStorage,
  sessions: readonly ClosedSession[]
): Promise<void> {
  const repository = createGuardRepository(storage)
  sessions.forEach((session) => repository.sessions.append(session))
  await repository.commit(INITIAL_GUARD_STATE)
}
