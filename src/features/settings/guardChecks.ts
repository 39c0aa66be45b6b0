import type { SystemStatus } from '@/types/bridge'

const UNUSED_APP_RESTRICTIONS_API_LEVEL = 30
const EXACT_ALARM_PERMISSION_API_LEVEL = 31

/** A setting that Guard depends on. Each id except `startAtBoot` is a `SettingsPage`. */
export interface GuardCheck {
  id:
    | 'notifications'
    | 'batteryOptimization'
    | 'exactAlarms'
    | 'startAtBoot'
    | 'unusedAppRestrictions'
  isReady: boolean
}

/** Omits the settings that do not exist at `status.apiLevel`. */
export function listGuardChecks(
  status: SystemStatus,
  startAtBoot: boolean
): GuardCheck[] {
  const checks: GuardCheck[] = [
    { id: 'notifications', isReady: status.areNotificationsEnabled },
    { id: 'batteryOptimization', isReady: status.isBatteryOptimizationIgnored },
  ]
  if (status.apiLevel >= EXACT_ALARM_PERMISSION_API_LEVEL) {
    checks.push({ id: 'exactAlarms', isReady: status.canScheduleExactAlarms })
  }
  checks.push({ id: 'startAtBoot', isReady: startAtBoot })
  if (status.apiLevel >= UNUSED_APP_RESTRICTIONS_API_LEVEL) {
    const isReady = !status.areUnusedAppRestrictionsEnabled
    checks.push({ id: 'unusedAppRestrictions', isReady })
  }
  return checks
}

export function countPendingChecks(checks: readonly GuardCheck[]): number {
  return checks.filter(({ isReady }) => !isReady).length
}
