import type { NativeEvent } from '@/types/nativeEvent'
import type { Moment } from '@/types/time'

export function getEventMoment(event: NativeEvent): Moment {
  const { at, elapsedRealtimeMs, bootCount } = event
  return { epochMs: Date.parse(at), elapsedRealtimeMs, bootCount }
}

/** Monotonic time from `start` to `end`; null when a boot lies between them. */
export function getElapsedMs(start: Moment, end: Moment): number | null {
  return start.bootCount === end.bootCount
    ? end.elapsedRealtimeMs - start.elapsedRealtimeMs
    : null
}
