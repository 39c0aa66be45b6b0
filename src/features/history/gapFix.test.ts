import { createInterval } from '../monitoring/interval'
import { canFixGap } from './gapFix'

const createOpenGap = (cause) =>
  createInterval('gap', '2027-03-03T08:00:00.000Z', cause)
const createGap = (cause) => ({
  ...createOpenGap(cause),
  endedAt: '2027-03-03T09:00:00.000Z',
})

it.each([
  ['stopped_by_android', true],
  ['unknown', true],
  ['phone_off', false],
  ['guard_off', false],
  ['app_updated', false],
  ['queue_overflow', false],
])('for the cause %s returns %s', (cause, expected) => {
  expect(canFixGap(createGap(cause), true)).toBe(expected)
})

it('offers the fix for a reboot while start at boot is off', () => {
  expect(canFixGap(createGap('phone_off'), false)).toBe(true)
})

it('offers the fix while Guard has not restarted after a reboot', () => {
  expect(canFixGap(createOpenGap('phone_off'), true)).toBe(true)
})
