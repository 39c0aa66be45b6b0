import { createStore, type StoreApi } from 'zustand/vanilla'
import { INITIAL_LOCK_STATE } from '@/features/lock/lockTransitions'
import type { Localizer } from '@/i18n/createLocalizer'
import type { AppIndex } from '@/types/app'
import type { GuardStatus, SystemStatus } from '@/types/bridge'
import type {
  LockProblem,
  LockState,
  LockTestResult,
  StatusBadge,
} from '@/types/lock'
import type { ClosedInterval, MonitoringInterval } from '@/types/monitoring'
import type { NavigationRequest } from '@/types/routes'
import type { ClosedSession, OpenRecording } from '@/types/session'
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings'

/**
 * A failure that affects the user. The runtime retries the first three at each
 * input and `systemStatus` at each resume, and clears them on success. `command` means that the user's last action
 * did not happen; the next command clears it.
 */
export type Fault =
  'storageWrite' | 'notification' | 'guardControl' | 'systemStatus' | 'command'

export interface GuardSnapshot {
  /** The fields below are placeholders until this is `ready`. */
  loadStatus: 'loading' | 'ready' | 'failed' | 'newerFormat'
  settings: Settings
  /** The stored `retentionDays` was unreadable; nothing is purged until the user sets it. */
  isRetentionDefaulted: boolean
  badge: StatusBadge
  /** The lock that applies now; `locked` during a lock test. */
  lock: LockState
  /** Null unless `lock.mode` is `locked` and an attempt has not led to a held capture. */
  lockProblem: LockProblem | null
  /** Null until the first read from Kotlin. */
  guardStatus: GuardStatus | null
  /** `unrequested`: missing, and the user has not refused it since the last grant. */
  microphonePermission: 'granted' | 'unrequested' | 'denied' | 'blocked'
  /** Oldest first. Empty while the service is not running. */
  openRecordings: readonly OpenRecording[]
  /** The current watched interval or gap, and the current locked interval. */
  openIntervals: readonly MonitoringInterval[]
  /** Sessions before this time have been purged, even where an interval reaches further back. */
  purgeCutoff: string | null
  /** The latest gap that Android caused, until the user dismisses it. */
  guardInterruption: ClosedInterval | null
  /** The result so far of the running lock test; null when none runs. */
  lockTestResult: LockTestResult | null
  faults: readonly Fault[]
}

export interface SystemSnapshot {
  /** Null until the first resume. */
  systemStatus: (SystemStatus & { hasUsageAccess: boolean }) | null
  localizer: Localizer
  navigationRequest: NavigationRequest | null
}

export interface AppsSnapshot {
  /** In no particular order. A failed scan keeps the previous entries. */
  apps: AppIndex
  /** False until a scan has succeeded; an empty `apps` means "no apps" only when true. */
  hasScanned: boolean
  scanStatus: 'idle' | 'scanning' | 'failed'
}

/** Pages of at most 100 records. Pages and records are in closing order, oldest first; an unchanged page keeps its identity. */
export type Pages<Item> = readonly (readonly Item[])[]

export interface HistorySnapshot {
  /** `loading` and `failed` can come with the newest pages already present. */
  loadStatus: 'notRequested' | 'loading' | 'loaded' | 'failed'
  sessionPages: Pages<ClosedSession>
  intervalPages: Pages<ClosedInterval>
  /** From 0 to 1 while an export is written; otherwise null. */
  exportProgress: number | null
}

export interface RuntimeStores {
  guard: StoreApi<GuardSnapshot>
  system: StoreApi<SystemSnapshot>
  apps: StoreApi<AppsSnapshot>
  history: StoreApi<HistorySnapshot>
}

export function createStores(localizer: Localizer): RuntimeStores {
  return {
    guard: createStore<GuardSnapshot>(() => ({
      loadStatus: 'loading',
      settings: DEFAULT_SETTINGS,
      isRetentionDefaulted: false,
      badge: 'guardOff',
      lock: INITIAL_LOCK_STATE,
      lockProblem: null,
      guardStatus: null,
      microphonePermission: 'unrequested',
      openRecordings: [],
      openIntervals: [],
      purgeCutoff: null,
      guardInterruption: null,
      lockTestResult: null,
      faults: [],
    })),
    system: createStore<SystemSnapshot>(() => ({
      systemStatus: null,
      localizer,
      navigationRequest: null,
    })),
    apps: createStore<AppsSnapshot>(() => ({
      apps: new Map(),
      hasScanned: false,
      scanStatus: 'idle',
    })),
    history: createStore<HistorySnapshot>(() => ({
      loadStatus: 'notRequested',
      sessionPages: [],
      intervalPages: [],
      exportProgress: null,
    })),
  }
}
