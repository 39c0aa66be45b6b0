import { DEFAULT_SETTINGS } from '@/types/settings'
import {
  allowTemporarily,
  applyDeviceUnlock,
  applyScreenOff,
  evaluateLock,
  getAllowanceRemainingMs,
  INITIAL_LOCK_STATE,
  lockManually,
  unlockManually,
} from './lockTransitions'

const ORIGIN_MS = Date.parse('2027-03-01T00:00:00')

function createMoment(localTime, fields = {}) {
  const epochMs = Date.parse(localTime)
  return {
    epochMs,
    elapsedRealtimeMs: epochMs - ORIGIN_MS,
    bootCount: 1,
    ...fields,
  }
}

const NOON = createMoment('2027-03-01T12:00:00')
const NIGHT = createMoment('2027-03-01T23:30:00')
const FIVE_MINUTES = { minutes: 5, isOneRecording: false }

const createSettings = (fields = {}) => ({
  ...DEFAULT_SETTINGS,
  guardEnabled: true,
  ...fields,
})

function createLock(mode, reason = 'manual', now = NOON) {
  const lock = {
    ...INITIAL_LOCK_STATE,
    reason,
    mode: mode === 'temp' ? 'locked' : mode,
  }
  return mode === 'temp' ? allowTemporarily(lock, FIVE_MINUTES, now) : lock
}

it('Lock now ends an allowance', () => {
  expect(lockManually(createLock('temp', 'schedule'), NOON)).toMatchObject({
    mode: 'locked',
    reason: 'manual',
    tempUntil: null,
  })
})

it('Allow has no effect while unlocked', () => {
  const lock = createLock('unlocked')

  expect(allowTemporarily(lock, FIVE_MINUTES, NOON)).toBe(lock)
})

describe('screen off with lockOnScreenOff', () => {
  it.each([
    ['unlocked', 'manual', 'locked', 'screen_off'],
    ['locked', 'manual', 'locked', 'manual'],
    ['locked', 'schedule', 'locked', 'screen_off'],
    ['temp', 'manual', 'temp', 'manual'],
    ['temp', 'unlock', 'temp', 'screen_off'],
  ])('turns %s (%s) into %s (%s)', (fromMode, fromReason, mode, reason) => {
    const settings = createSettings({ lockOnScreenOff: true })

    expect(
      applyScreenOff(createLock(fromMode, fromReason), settings, NOON)
    ).toMatchObject({ mode, reason })
  })
})

describe('device unlock', () => {
  it.each([
    ['lockOnUnlock', 'unlocked', 'manual', 'locked', 'unlock'],
    ['lockOnUnlock', 'locked', 'schedule', 'locked', 'unlock'],
    ['lockOnUnlock', 'locked', 'screen_off', 'locked', 'screen_off'],
    ['lockOnUnlock', 'temp', 'manual', 'temp', 'manual'],
    ['releaseOnUnlock', 'locked', 'screen_off', 'unlocked', 'screen_off'],
    ['releaseOnUnlock', 'locked', 'manual', 'locked', 'manual'],
    ['lockOnScreenOff', 'locked', 'screen_off', 'locked', 'screen_off'],
  ])(
    'with %s turns %s (%s) into %s (%s)',
    (rule, fromMode, fromReason, mode, reason) => {
      const settings = createSettings({ [rule]: true })

      expect(
        applyDeviceUnlock(createLock(fromMode, fromReason), settings, NOON)
      ).toMatchObject({ mode, reason })
    }
  )
})

describe('the schedule', () => {
  const settings = createSettings({ scheduleEnabled: true })

  it('locks inside a window', () => {
    expect(evaluateLock(createLock('unlocked'), settings, NIGHT)).toMatchObject(
      {
        mode: 'locked',
        reason: 'schedule',
      }
    )
  })

  it.each(['locked', 'temp'])('unlocks its own %s outside a window', (mode) => {
    expect(
      evaluateLock(createLock(mode, 'schedule'), settings, NOON)
    ).toMatchObject({
      mode: 'unlocked',
      tempUntil: null,
    })
  })

  it('unlocks its own lock when it is switched off', () => {
    expect(
      evaluateLock(createLock('locked', 'schedule'), createSettings(), NIGHT)
        .mode
    ).toBe('unlocked')
  })

  it('leaves a manual lock outside a window', () => {
    expect(evaluateLock(createLock('locked'), settings, NOON).mode).toBe(
      'locked'
    )
  })

  it.each([
    ['the rest of that window', '2027-03-02T06:00:00', 'unlocked'],
    ['only until the next window', '2027-03-02T23:00:00', 'locked'],
  ])('is overridden by Unlock for %s', (_, localTime, expectedMode) => {
    const lock = unlockManually(
      createLock('locked', 'schedule'),
      settings,
      NIGHT
    )

    expect(evaluateLock(lock, settings, createMoment(localTime)).mode).toBe(
      expectedMode
    )
  })

  it('does not fire while Guard is off', () => {
    const guardOff = { ...settings, guardEnabled: false }

    expect(evaluateLock(createLock('unlocked'), guardOff, NIGHT).mode).toBe(
      'unlocked'
    )
  })
})

describe('an allowance', () => {
  it('returns to the reason that it had', () => {
    const end = createMoment('2027-03-01T12:05:00')

    expect(
      evaluateLock(createLock('temp', 'screen_off'), createSettings(), end)
    ).toMatchObject({
      mode: 'locked',
      reason: 'screen_off',
      tempUntil: null,
    })
  })

  it('follows tempUntil after a boot', () => {
    const now = createMoment('2027-03-01T12:03:00', {
      elapsedRealtimeMs: 0,
      bootCount: 2,
    })

    expect(getAllowanceRemainingMs(createLock('temp'), now)).toBe(120_000)
  })

  it('is capped at its length after a boot with the clock set back', () => {
    const now = createMoment('2027-03-01T08:00:00', {
      elapsedRealtimeMs: 0,
      bootCount: 2,
    })

    expect(getAllowanceRemainingMs(createLock('temp'), now)).toBe(300_000)
  })
})
