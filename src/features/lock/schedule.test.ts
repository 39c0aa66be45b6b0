/** @jest-environment ./test/parisEnvironment.js */
import { DEFAULT_SETTINGS } from '@/types/settings'
import { findActiveWindow, findNextScheduleEdge } from './schedule'

const createSchedule = (fields = {}) => ({
  ...DEFAULT_SETTINGS,
  scheduleEnabled: true,
  ...fields,
})

const isActive = (schedule, localTime) =>
  findActiveWindow(schedule, Date.parse(localTime)) !== undefined

function getWindowHours(schedule, localTime) {
  const { startMs, endMs } = findActiveWindow(schedule, Date.parse(localTime))
  return (endMs - startMs) / 3_600_000
}

it.each([
  ['2027-03-01T22:59:59', false],
  ['2027-03-01T23:00:00', true],
  ['2027-03-02T00:00:00', true],
  ['2027-03-02T06:59:59', true],
  ['2027-03-02T07:00:00', false],
])('23:00 to 07:00 at %s is active: %s', (localTime, expected) => {
  expect(isActive(createSchedule(), localTime)).toBe(expected)
})

it.each([
  ['Monday night', '2027-03-01T23:30:00', true],
  ['Tuesday morning', '2027-03-02T03:00:00', true],
  ['Monday morning', '2027-03-01T03:00:00', false],
  ['Tuesday night', '2027-03-02T23:30:00', false],
])(
  'gives a window to the day on which it starts: %s',
  (_, localTime, expected) => {
    expect(isActive(createSchedule({ scheduleDays: [1] }), localTime)).toBe(
      expected
    )
  }
)

it('reads equal times as 24 hours', () => {
  const schedule = createSchedule({
    scheduleStart: '08:00',
    scheduleEnd: '08:00',
  })

  expect(getWindowHours(schedule, '2027-03-01T07:00:00')).toBe(24)
})

it('is an hour shorter on the night that daylight saving starts', () => {
  expect(getWindowHours(createSchedule(), '2027-03-28T05:00:00')).toBe(7)
})

it('is an hour longer on the night that daylight saving ends', () => {
  expect(getWindowHours(createSchedule(), '2027-10-31T05:00:00')).toBe(9)
})

it('starts right after a skipped hour that holds its start time', () => {
  const schedule = createSchedule({ scheduleStart: '02:00' })

  expect(
    findNextScheduleEdge(schedule, Date.parse('2027-03-28T00:00:00'))
  ).toBe(Date.parse('2027-03-28T03:00:00+02:00'))
})

it('finds the next edge a week ahead', () => {
  const schedule = createSchedule({
    scheduleDays: [1],
    scheduleStart: '08:00',
    scheduleEnd: '09:00',
  })

  expect(
    findNextScheduleEdge(schedule, Date.parse('2027-03-01T09:00:00'))
  ).toBe(Date.parse('2027-03-08T08:00:00'))
})

it('has no edge with no day selected', () => {
  const schedule = createSchedule({ scheduleDays: [] })

  expect(
    findNextScheduleEdge(schedule, Date.parse('2027-03-01'))
  ).toBeUndefined()
})
