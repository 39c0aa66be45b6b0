import { DEFAULT_SETTINGS } from '@/types/settings'
import { findAlertProblem, listAutoLockProblems } from './settingsProblems'

describe('findAlertProblem', () => {
  const findProblem = (settings, conditions = {}) =>
    findAlertProblem(
      { ...DEFAULT_SETTINGS, ...settings },
      {
        areNotificationsEnabled: true,
        areAppNamesReported: false,
        ...conditions,
      }
    )

  it('finds none with the default settings', () => {
    expect(findProblem({})).toBeNull()
  })

  it('reports denied notifications', () => {
    expect(findProblem({}, { areNotificationsEnabled: false })).toBe(
      'notificationsOff'
    )
  })

  it('reports that alertUnknown mutes every start without app names', () => {
    expect(findProblem({ alertUnknown: false })).toBe('everyStartMuted')
  })

  it('accepts alertUnknown off with app names', () => {
    expect(
      findProblem({ alertUnknown: false }, { areAppNamesReported: true })
    ).toBeNull()
  })

  it('finds none when the user has turned alerts off', () => {
    expect(
      findProblem({ alertsEnabled: false }, { areNotificationsEnabled: false })
    ).toBeNull()
  })
})

describe('listAutoLockProblems', () => {
  const NO_CONDITION_MET = {
    isGuardRunning: false,
    hasMicrophonePermission: false,
    canScheduleExactAlarms: false,
  }
  const listProblems = (settings, conditions = NO_CONDITION_MET) =>
    listAutoLockProblems({ ...DEFAULT_SETTINGS, ...settings }, conditions)

  it('lists none while every rule is off', () => {
    expect(listProblems({})).toEqual([])
  })

  it('lists none when every condition is met', () => {
    const conditions = {
      isGuardRunning: true,
      hasMicrophonePermission: true,
      canScheduleExactAlarms: true,
    }

    expect(listProblems({ scheduleEnabled: true }, conditions)).toEqual([])
  })

  it('omits the schedule problems while the schedule is off', () => {
    expect(listProblems({ lockOnUnlock: true, scheduleDays: [] })).toEqual([
      'guardOff',
      'permissionMissing',
    ])
  })

  it('lists the most serious problem first', () => {
    expect(listProblems({ scheduleEnabled: true, scheduleDays: [] })).toEqual([
      'guardOff',
      'permissionMissing',
      'noWeekday',
      'inexactAlarms',
    ])
  })
})
