import type { Settings } from '@/types/settings'
import { hasAutoLockRule } from '../lock/lockTransitions'

export type AlertProblem = 'notificationsOff' | 'everyStartMuted'

export type AutoLockProblem =
  'guardOff' | 'permissionMissing' | 'noWeekday' | 'inexactAlarms'

interface AlertConditions {
  areNotificationsEnabled: boolean
  areAppNamesReported: boolean
}

interface AutoLockConditions {
  isGuardRunning: boolean
  hasMicrophonePermission: boolean
  canScheduleExactAlarms: boolean
}

/** Why no start alert can appear although `alertsEnabled` is on; otherwise null. */
export function findAlertProblem(
  settings: Settings,
  conditions: AlertConditions
): AlertProblem | null {
  if (!settings.alertsEnabled) return null
  if (!conditions.areNotificationsEnabled) return 'notificationsOff'
  if (!settings.alertUnknown && !conditions.areAppNamesReported) {
    return 'everyStartMuted'
  }
  return null
}

/** Why the enabled rules cannot act, or can act late. The most serious problem is first. */
export function listAutoLockProblems(
  settings: Settings,
  conditions: AutoLockConditions
): AutoLockProblem[] {
  if (!hasAutoLockRule(settings)) return []
  const problems: AutoLockProblem[] = []
  if (!conditions.isGuardRunning) problems.push('guardOff')
  if (!conditions.hasMicrophonePermission) problems.push('permissionMissing')
  if (!settings.scheduleEnabled) return problems
  if (settings.scheduleDays.length === 0) problems.push('noWeekday')
  if (!conditions.canScheduleExactAlarms) problems.push('inexactAlarms')
  return problems
}
