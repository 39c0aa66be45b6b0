import { z } from 'zod'
import { isoTimeSchema } from './time'

/** What the user asked for. `CaptureStatus` is what Android reported. */
export const lockModeSchema = z.enum(['unlocked', 'locked', 'temp'])
export type LockMode = z.infer<typeof lockModeSchema>

export const captureStatusSchema = z.enum([
  'held',
  'released',
  'paused_for_call',
  'preempted',
  'service_type_missing',
  'permission_denied',
  'failed',
])
export type CaptureStatus = z.infer<typeof captureStatusSchema>

export const lockStateSchema = z.object({
  mode: lockModeSchema,
  tempUntil: isoTimeSchema.nullable(),
  reason: z.enum(['manual', 'screen_off', 'unlock', 'schedule']),
  changedAt: isoTimeSchema,
  /** Start of the schedule window in which the user chose Unlock. */
  overriddenWindowStart: isoTimeSchema.nullable(),
  /** Monotonic bound of `tempUntil`; null unless `mode` is `temp`. */
  allowance: z
    .object({
      durationMs: z.number(),
      endElapsedRealtimeMs: z.number(),
      bootCount: z.number(),
      isOneRecording: z.boolean(),
    })
    .nullable(),
})
export type LockState = z.infer<typeof lockStateSchema>
export type LockReason = LockState['reason']

export type StatusBadge =
  'idle' | 'inUse' | 'locked' | 'temporarilyAllowed' | 'guardOff'

/** Why a requested lock is not holding the microphone. */
export type LockProblem =
  | 'pausedForCall'
  | 'preempted'
  | 'systemToggleMayBeOff'
  | 'needsRestore'
  | 'permissionDenied'
  | 'unavailable'

/** `inconclusive`: a recording ran, but not against a held lock (a call, or the system toggle). */
export type LockTestResult =
  'silenced' | 'notSilenced' | 'noRecording' | 'inconclusive'
