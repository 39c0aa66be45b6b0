import { z } from 'zod'
import { captureStatusSchema } from './lock'
import { momentSchema } from './time'

/** What Kotlin observes now. It is never stored. */
const guardStatusSchema = z.object({
  now: momentSchema,
  isServiceRunning: z.boolean(),
  /** `released` while the lock is not requested or the service is not running. */
  captureStatus: captureStatusSchema,
  /** The service may capture from the background. */
  hasMicrophoneServiceType: z.boolean(),
  hasMicrophonePermission: z.boolean(),
  /** The audio mode is a cellular call. Ringing is not a call. */
  isPhoneCallActive: z.boolean(),
  /** The keyguard is locked. */
  isDeviceLocked: z.boolean(),
})
export type GuardStatus = z.infer<typeof guardStatusSchema>

export const eventBatchSchema = z.object({
  queueId: z.string(),
  /** In sequence order. `payload` is a `NativeEvent` as JSON. */
  entries: z.array(z.object({ sequence: z.number(), payload: z.string() })),
  status: guardStatusSchema,
})
export type EventBatch = z.infer<typeof eventBatchSchema>

/** System settings that the user changes outside the app. Read on each resume. */
export const systemStatusSchema = z.object({
  /** `Build.MANUFACTURER`. */
  manufacturer: z.string(),
  apiLevel: z.number(),
  areNotificationsEnabled: z.boolean(),
  hasDumpPermission: z.boolean(),
  canScheduleExactAlarms: z.boolean(),
  isBatteryOptimizationIgnored: z.boolean(),
  /** Android may reset this app's permissions after months without use. */
  areUnusedAppRestrictionsEnabled: z.boolean(),
})
export type SystemStatus = z.infer<typeof systemStatusSchema>

export const foregroundReportSchema = z.object({
  hasUsageAccess: z.boolean(),
  packageName: z.string().nullable(),
})
export type ForegroundReport = z.infer<typeof foregroundReportSchema>

export type SettingsPage =
  | 'privacy'
  | 'app'
  | 'usageAccess'
  | 'notifications'
  | 'privacyDashboard'
  | 'batteryOptimization'
  | 'exactAlarms'
  | 'unusedAppRestrictions'

/** `blocked`: Android no longer shows the permission dialog. */
export type PermissionAnswer = 'granted' | 'denied' | 'blocked'

/** The Kotlin module. Results typed `unknown` are validated by the caller. */
export interface MicGuardBridge {
  /** Starts the service, or lets a running one take the microphone type. Resolves before the service runs. */
  startGuard(): Promise<void>
  stopGuard(): Promise<void>
  /** Idempotent. The result arrives as a `captureStatusChanged` event. */
  setLock(isOn: boolean): Promise<void>
  /** Opens the capture again after `failed` or `preempted`. */
  retryLock(): Promise<void>
  /** Resolves to `InstalledApp[]`; rejects when the scan fails or Android filters the list. */
  listMicApps(): Promise<unknown>
  /** `packageName` applies to the page `app`; null means MicWarden. */
  openSettings(page: SettingsPage, packageName: string | null): Promise<void>
  /** Resolves to a `ForegroundReport`. */
  getForeground(): Promise<unknown>
  /** Resolves to a `SystemStatus`. */
  getSystemStatus(): Promise<unknown>
  requestMicrophonePermission(): Promise<PermissionAnswer>
  /**
   * Resolves to an `EventBatch` of at most `limit` unacknowledged entries.
   * `afterSequence` applies only when `queueId` names the current queue.
   */
  readEvents(
    queueId: string,
    afterSequence: number,
    limit: number
  ): Promise<unknown>
  /** Deletes the entries up to `sequence`, when `queueId` names the current queue. */
  acknowledgeEvents(queueId: string, sequence: number): Promise<void>
  /** Replaces the one alarm. It enqueues a `deadline` event. */
  setDeadline(elapsedRealtimeMs: number): Promise<void>
  /** Copies the two settings that the boot receiver needs. */
  setStartFlags(guardEnabled: boolean, startAtBoot: boolean): Promise<void>
  /** Replaces the queue with an empty one under a new id, and deletes the icon cache. */
  clearNativeData(): Promise<void>
  /** A hint that the queue has entries; the headless task drains it regardless. */
  onEventsQueued(listener: () => void): void
}
