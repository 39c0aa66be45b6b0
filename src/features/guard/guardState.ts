import type { AppIndex } from '@/types/app'
import type {
  AlertSeries,
  ClockReference,
  MonitoringState,
  QueueCursor,
  UnlockSummary,
  UsageFlags,
} from '@/types/guardRecords'
import type { LockState, LockTestResult } from '@/types/lock'
import type { OpenRecording } from '@/types/session'
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings'
import type { Moment } from '@/types/time'
import { INITIAL_LOCK_STATE, lockManually } from '../lock/lockTransitions'

export interface LockTest {
  start: Moment
  /** The result from the sessions that have closed. */
  closedResult: LockTestResult
}

/** Everything the rules decide on. Its size does not depend on the history. */
export interface GuardState {
  settings: Settings
  isRetentionDefaulted: boolean
  lock: LockState
  apps: AppIndex
  openRecordings: readonly OpenRecording[]
  monitoring: MonitoringState
  alertSeries: readonly AlertSeries[]
  /** Null while the phone is unlocked. */
  unlockSummary: UnlockSummary | null
  queueCursor: QueueCursor
  clockReference: ClockReference | null
  /** The latest cutoff of any purge; a longer retention does not bring earlier sessions back. */
  purgeCutoff: string | null
  usageFlags: UsageFlags
  /** Never stored, so a process death ends the test. */
  lockTest: LockTest | null
}

export const INITIAL_GUARD_STATE: GuardState = {
  settings: DEFAULT_SETTINGS,
  isRetentionDefaulted: true,
  lock: INITIAL_LOCK_STATE,
  apps: new Map(),
  openRecordings: [],
  monitoring: {
    coverage: null,
    locked: null,
    lastServiceEvent: null,
    interruption: null,
  },
  alertSeries: [],
  unlockSummary: null,
  queueCursor: { queueId: '', lastSequence: 0 },
  clockReference: null,
  purgeCutoff: null,
  usageFlags: { hasScannedApps: false, microphoneRefusal: null },
  lockTest: null,
}

/** A lock test overlays `state.lock`, so ending the test needs no restore step. */
export function getEffectiveLock({ lock, lockTest }: GuardState): LockState {
  return lockTest ? lockManually(lock, lockTest.start) : lock
}
