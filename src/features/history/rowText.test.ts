import { createLocalizer } from '@/i18n/createLocalizer'
import { createClosedSession } from '../../../test/fakes/sessionRecords'
import { createInterval } from '../monitoring/interval'
import { formatGapRow, formatSessionRow, formatTotals } from './rowText'
import { sumSessions } from './sessionSummary'

const localizer = createLocalizer({
  languageCodes: ['en'],
  uses24HourClock: true,
})
const createSession = (time, fields = {}) =>
  createClosedSession(`2027-03-03T${time}`, fields)
const formatRow = (...sessions) =>
  formatSessionRow(localizer, new Map(), sessions)

describe('session rows', () => {
  it('reads as one sentence', () => {
    const session = createSession('09:00', {
      durationSec: 70,
      foregroundPackage: 'org.example.calculator',
      foregroundLabel: 'Calculator',
      wasLockPaused: true,
    })

    expect(formatRow(session).sentence).toBe(
      '09:00 – 09:01, Unknown app, 1 min 10 s, Alerted, Calculator (foreground, not confirmed), Lock paused for a call.'
    )
  })

  it('does not present the restart time as the end', () => {
    const session = createSession('01:10', {
      durationSec: null,
      endedAt: new Date('2027-03-04T07:30').toISOString(),
    })

    expect(formatRow(session).sentence).toBe(
      '01:10, Unknown app, Duration unknown, Alerted.'
    )
  })

  it.each([
    ['silenced', 'Android reports it got silence'],
    ['not_silenced', 'Got silence at least part of the time'],
  ])('words silence for the lockResult %s', (lockResult, expected) => {
    const session = createSession('09:00', { wasSilenced: true, lockResult })

    expect(formatRow(session).notes).toEqual([expected])
  })

  it('spans a folded row to the latest end', () => {
    const row = formatRow(
      createSession('09:01'),
      createSession('09:00', { durationSec: 600 })
    )

    expect(row).toMatchObject({ startTime: '09:00', endTime: '09:10' })
  })

  it('counts a note that applies to part of a folded row', () => {
    const row = formatRow(
      createSession('09:01', { screenOn: false }),
      createSession('09:00')
    )

    expect(row.notes).toEqual(['Screen was off (1 of 2)'])
  })

  it('lists each foreground app of a folded row once', () => {
    const sessions = ['a', null, 'b', 'a'].map((foregroundPackage) =>
      createSession('09:00', { foregroundPackage })
    )

    expect(formatRow(...sessions).foregroundLabel).toBe('a, b')
  })
})

it.each([
  [[40, 20], '2 sessions · 1 min'],
  [[40, null], '2 sessions · at least 40 s'],
  [[null], '1 session · Duration unknown'],
])('totals the durations %j as "%s"', (durations, expected) => {
  const sessions = durations.map((durationSec) =>
    createSession('09:00', { durationSec })
  )

  expect(formatTotals(localizer, sumSessions(sessions))).toBe(expected)
})

describe('gap rows', () => {
  const toIso = (localTime) => new Date(localTime).toISOString()
  const gap = createInterval('gap', toIso('2027-03-03T18:05'), 'guard_off')
  const endedAt = toIso('2027-03-03T19:46')

  it.each([
    [{ endedAt }, 'Not watched, 18:05 to 19:46'],
    [
      { endedAt, isStartApproximate: true },
      'Not watched from about 18:05 to 19:46',
    ],
    [{}, 'Not watched since 18:05'],
    [{ isStartApproximate: true }, 'Not watched from about 18:05 until now'],
  ])('titles gap %# by its end and its precision', (fields, expected) => {
    expect(formatGapRow(localizer, { ...gap, ...fields }).title).toBe(expected)
  })

  it('says when a gap ended on a later day', () => {
    const longGap = { ...gap, endedAt: toIso('2027-03-06T07:00') }

    expect(formatGapRow(localizer, longGap).description).toBe(
      'You turned Guard off. Ended 3 days later.'
    )
  })
})
