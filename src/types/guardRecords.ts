import { z } from 'zod'
import { closedIntervalSchema, monitoringIntervalSchema } from './monitoring'
import { isoTimeSchema, momentSchema } from './time'

export const monitoringStateSchema = z.object({
  /** The open watched interval or gap; null until Guard first runs. */
  coverage: monitoringIntervalSchema.nullable(),
  locked: monitoringIntervalSchema.nullable(),
  /** The latest event that proves that the service was running. */
  lastServiceEvent: momentSchema.nullable(),
  /** The latest gap that Android caused, until the user dismisses it. */
  interruption: closedIntervalSchema.nullable(),
})
export type MonitoringState = z.infer<typeof monitoringStateSchema>

/** The recent recordings that share one notification. */
export const alertSeriesSchema = z.object({
  key: z.string(),
  recordingCount: z.number(),
  firstStartedAt: isoTimeSchema,
  lastRecording: momentSchema,
  lastAlert: momentSchema,
  lastSound: momentSchema.nullable(),
})
export type AlertSeries = z.infer<typeof alertSeriesSchema>

/** What happened since the screen went off. */
export const unlockSummarySchema = z.object({
  recordingCount: z.number(),
  blockedCount: z.number(),
  firstStartedAt: isoTimeSchema.nullable(),
  /** Null when the duration of any recording is unknown. */
  totalDurationSec: z.number().nullable(),
  gapCount: z.number(),
  totalGapSec: z.number(),
})
export type UnlockSummary = z.infer<typeof unlockSummarySchema>

export const queueCursorSchema = z.object({
  queueId: z.string(),
  lastSequence: z.number(),
})
export type QueueCursor = z.infer<typeof queueCursorSchema>

/** The time at the last purge, as far as it could be trusted. */
export const clockReferenceSchema = z.object({
  moment: momentSchema,
  /** Running time for which the wall clock has disagreed with `moment`; null while it agrees. */
  disagreementMs: z.number().nullable(),
})
export type ClockReference = z.infer<typeof clockReferenceSchema>

export const usageFlagsSchema = z.object({
  hasScannedApps: z.boolean(),
  /** The answer to the last permission request, until the permission is granted. */
  microphoneRefusal: z.enum(['denied', 'blocked']).nullable(),
})
export type UsageFlags = z.infer<typeof usageFlagsSchema>
