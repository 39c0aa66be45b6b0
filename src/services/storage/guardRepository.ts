import {
  INITIAL_GUARD_STATE,
  type GuardState,
} from '@/features/guard/guardState'
import { closedIntervalSchema, type ClosedInterval } from '@/types/monitoring'
import type { KeyValueStorage } from '@/types/platform'
import { closedSessionSchema, type ClosedSession } from '@/types/session'
import { PagedRepository } from './pagedRepository'
import { createRecordEncoder } from './recordCodec'
import { decodeState, encodeChangedState, STATE_KEY_NAMES } from './stateKeys'

export interface GuardRepository {
  sessions: PagedRepository<ClosedSession>
  intervals: PagedRepository<ClosedInterval>
  /** Rejects when a key cannot be read or has a newer format. */
  loadState(): Promise<GuardState>
  /** Writes every uncommitted change in one transaction. Call only after `loadState` has succeeded. */
  commit(state: GuardState): Promise<void>
}

export function createGuardRepository(
  storage: KeyValueStorage
): GuardRepository {
  const sessions = new PagedRepository(storage, 'sessions', closedSessionSchema)
  const intervals = new PagedRepository(
    storage,
    'intervals',
    closedIntervalSchema
  )
  const encodeRecords = createRecordEncoder()
  let committedState = INITIAL_GUARD_STATE

  return {
    sessions,
    intervals,
    async loadState() {
      committedState = decodeState(await storage.getMany(STATE_KEY_NAMES))
      return committedState
    },
    async commit(state) {
      const entries = encodeChangedState(state, committedState, encodeRecords)
      const changedLists = [sessions, intervals].filter((list) =>
        list.hasChanges()
      )
      for (const list of changedLists) {
        Object.assign(entries, await list.encodeChanges(encodeRecords))
      }
      if (Object.keys(entries).length === 0) return
      await storage.setMany(entries)
      committedState = state
      for (const list of changedLists) await list.confirmChanges()
    },
  }
}
