import type { SettingsPage } from '@/types/bridge'
import type { AllowanceMinutes, Settings } from '@/types/settings'
import type { Moment } from '@/types/time'
import type { RuntimeStores } from './stores'

export type ExportResult = 'shared' | 'empty' | 'failed'

/**
 * No command rejects. One that could not run adds the `command` fault, which
 * the app displays; a caller needs no error handling.
 */
export interface GuardCommands {
  /** Turns Guard on. Without the microphone permission it changes nothing. */
  lockMicrophone: () => Promise<void>
  unlockMicrophone: () => Promise<void>
  allowMicrophone: (minutes: AllowanceMinutes) => Promise<void>
  allowOneRecording: () => Promise<void>
  /** The way out of the lock problems `needsRestore`, `preempted` and `unavailable`. */
  retryLock: () => Promise<void>
  /** Holds the lock until `endLockTest`, a lock command or a timeout, without changing the stored lock. Turns Guard on. */
  startLockTest: () => Promise<void>
  endLockTest: () => Promise<void>

  /** Includes `guardEnabled`. `lockOnUnlock` and `releaseOnUnlock` switch each other off. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>
  /** Turns Guard on. */
  completeOnboarding: () => Promise<void>
  resetAllData: () => Promise<void>
  dismissGuardInterruption: () => Promise<void>

  setAppTrusted: (packageName: string, isTrusted: boolean) => Promise<void>
  clearNewMark: (packageName: string) => Promise<void>
  scanApps: () => Promise<void>

  /** Loads every history page once, newest first; after a failure it continues. */
  loadHistory: () => Promise<void>
  deleteSessions: (sessionIds: readonly string[]) => Promise<void>
  /** Restores the sessions of the latest `deleteSessions` call. */
  undoDeleteSessions: () => Promise<void>
  /** For an open or a closed session; null removes the user's finding. */
  confirmSessionApp: (
    sessionId: string,
    packageName: string | null
  ) => Promise<void>
  clearHistory: () => Promise<void>
  /** A cancelled share is `shared`. */
  exportHistory: () => Promise<ExportResult>

  /** Resolves to whether the permission is granted. */
  requestMicrophonePermission: () => Promise<boolean>
  /** Shows Android's dialog where it still can; resolves to whether notifications are allowed. */
  requestNotificationPermission: () => Promise<boolean>
  openSettings: (page: SettingsPage, packageName?: string) => Promise<void>

  /** Does what a resume does, which retries a failed load and every fault. */
  refresh: () => Promise<void>
  clearNavigationRequest: () => void
}

export interface GuardRuntime {
  stores: RuntimeStores
  commands: GuardCommands
  /** The current time on both clocks, for elapsed times and countdowns. */
  getMoment: () => Moment
  /** The headless task: processes the queue and resolves when no work is left. Never rejects. */
  drainEvents: () => Promise<void>
  waitUntilIdle: () => Promise<void>
}
