import { z } from 'zod'
import { isoTimeSchema } from './time'

const gapCauseSchema = z.enum([
  'guard_off',
  'phone_off',
  'stopped_by_android',
  'app_updated',
  'queue_overflow',
  'unknown',
])
export type GapCause = z.infer<typeof gapCauseSchema>

/**
 * `watched` and `gap` intervals follow each other without overlap.
 * A `locked` interval lies inside watched time.
 */
export const monitoringIntervalSchema = z.object({
  id: z.string(),
  kind: z.enum(['watched', 'gap', 'locked']),
  startedAt: isoTimeSchema,
  endedAt: isoTimeSchema.nullable(),
  /** Null unless `kind` is `gap`. */
  cause: gapCauseSchema.nullable(),
  /** Android gave no exit time, so `startedAt` is the time of the last event. */
  isStartApproximate: z.boolean(),
})
export type MonitoringInterval = z.infer<typeof monitoringIntervalSchema>

export const closedIntervalSchema = monitoringIntervalSchema.extend({
  endedAt: isoTimeSchema,
})
export type ClosedInterval = z.infer<typeof closedIntervalSchema>
