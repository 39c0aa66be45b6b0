import { countPendingChecks, listGuardChecks } from './guardChecks'

const READY_STATUS = {
  manufacturer: 'Google',
  apiLevel: 36,
  hasDumpPermission: false,
  areNotificationsEnabled: true,
  canScheduleExactAlarms: true,
  isBatteryOptimizationIgnored: true,
  areUnusedAppRestrictionsEnabled: false,
}

it.each([
  ['notifications', { areNotificationsEnabled: false }],
  ['batteryOptimization', { isBatteryOptimizationIgnored: false }],
  ['exactAlarms', { canScheduleExactAlarms: false }],
  ['unusedAppRestrictions', { areUnusedAppRestrictionsEnabled: true }],
])('marks only %s as pending for %j', (id, changes) => {
  const checks = listGuardChecks({ ...READY_STATUS, ...changes }, true)

  expect(checks.filter(({ isReady }) => !isReady)).toEqual([
    { id, isReady: false },
  ])
})

it('counts startAtBoot off as pending', () => {
  expect(countPendingChecks(listGuardChecks(READY_STATUS, false))).toBe(1)
})

it.each([
  ['unusedAppRestrictions', 30],
  ['exactAlarms', 31],
])('lists %s from API level %i', (id, firstApiLevel) => {
  const listIds = (apiLevel) =>
    listGuardChecks({ ...READY_STATUS, apiLevel }, true).map(
      (check) => check.id
    )

  expect(listIds(firstApiLevel - 1)).not.toContain(id)
  expect(listIds(firstApiLevel)).toContain(id)
})
