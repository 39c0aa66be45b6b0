import type { MonitoringInterval } from '@/types/monitoring'

/** Whether the Keep Guard running checklist can prevent another gap like `gap`. */
export function canFixGap(
  { cause, endedAt }: MonitoringInterval,
  startAtBoot: boolean
): boolean {
  // A `phone_off` gap that is still open means that Guard did not start at boot.
  if (cause === 'phone_off') return !startAtBoot || endedAt === null
  return cause === 'stopped_by_android' || cause === 'unknown'
}
