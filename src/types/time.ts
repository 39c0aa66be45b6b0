import { z } from 'zod'

/** UTC with milliseconds, so that two values compare correctly as strings. */
export const isoTimeSchema = z.iso.datetime({ precision: 3 })

/** One instant on both of the phone's clocks. */
export const momentSchema = z.object({
  /** Wall clock, in milliseconds since the Unix epoch. The user can change it. */
  epochMs: z.number(),
  /** Monotonic clock. Two values compare only when `bootCount` is equal. */
  elapsedRealtimeMs: z.number(),
  bootCount: z.number(),
})
export type Moment = z.infer<typeof momentSchema>
