import { createClosedSession } from '../../../test/fakes/sessionRecords'
import { createInterval } from '../monitoring/interval'
import {
  getAppStatistics,
  getPeriodCoverage,
  listPeriodDays,
} from './appStatistics'

const PACKAGE_NAME = 'org.example.recorder'
const NOW_MS = Date.parse('2027-01-30T12:00:00')
const MONTH = listPeriodDays(NOW_MS, 30)
const WEEK = listPeriodDays(NOW_MS, 7)

const toUtc = (localTime) => new Date(localTime).toISOString()
const createAppSession = (start) =>
  createClosedSession(start, { attributedPackage: PACKAGE_NAME })
const createSpan = (kind, start, end) => ({
  ...createInterval(kind, toUtc(start)),
  endedAt: end ? toUtc(end) : null,
})

describe('listPeriodDays', () => {
  it.each([
    [7, 7],
    [30, 30],
    [90, 30],
  ])('with a retention of %i days lists %i days', (retentionDays, dayCount) => {
    expect(listPeriodDays(NOW_MS, retentionDays)).toHaveLength(dayCount)
  })

  it('ends with the local day of nowMs', () => {
    expect(MONTH.at(-1)).toEqual({
      start: toUtc('2027-01-30T00:00:00'),
      end: toUtc('2027-01-31T00:00:00'),
    })
  })
})

describe('getAppStatistics', () => {
  it('counts the last 7 and 30 calendar days', () => {
    const sessions = [
      '2026-12-31T23:59:59',
      '2027-01-01T00:00:00',
      '2027-01-23T23:59:59',
      '2027-01-24T00:00:00',
      '2027-01-30T11:00:00',
    ].map(createAppSession)

    expect(getAppStatistics(PACKAGE_NAME, [sessions], MONTH)).toMatchObject({
      weekCount: 2,
      monthCount: 4,
    })
  })

  it('counts a session across midnight on the day of its start', () => {
    const session = createAppSession('2027-01-29T23:59:50')

    expect(
      getAppStatistics(PACKAGE_NAME, [[session]], WEEK).dailyCounts
    ).toEqual([0, 0, 0, 0, 0, 1, 0])
  })

  it('gives no 30-day count for a shorter period', () => {
    expect(getAppStatistics(PACKAGE_NAME, [], WEEK).monthCount).toBeNull()
  })

  it('does not count a session dated after today', () => {
    const session = createAppSession('2031-01-01T09:00:00')

    expect(getAppStatistics(PACKAGE_NAME, [[session]], MONTH).monthCount).toBe(
      0
    )
  })

  it.each([
    ['the foreground app', { foregroundPackage: PACKAGE_NAME }],
    ['a candidate', { candidatePackages: [PACKAGE_NAME] }],
    ['named by the user', { userConfirmedPackage: PACKAGE_NAME }],
  ])('does not count an app that was only %s', (_, fields) => {
    const session = createClosedSession('2027-01-30T09:00:00', fields)

    expect(getAppStatistics(PACKAGE_NAME, [[session]], MONTH)).toMatchObject({
      monthCount: 0,
      latestSessions: [],
    })
  })

  it('counts the unattributed sessions of the period', () => {
    const sessions = [
      createClosedSession('2026-12-01T09:00:00'),
      createClosedSession('2027-01-29T09:00:00'),
      createClosedSession('2027-01-30T09:00:00', {
        attributedPackage: 'org.example.other',
      }),
    ]

    expect(
      getAppStatistics(PACKAGE_NAME, [sessions], MONTH).unattributedCount
    ).toBe(1)
  })

  it('lists the five latest starts, regardless of the closing order', () => {
    const createOnDay = (day) => createAppSession(`2027-01-${day}T09:00:00`)
    const pages = [
      [11, 17, 12],
      [16, 13, 15, 14],
    ].map((days) => days.map(createOnDay))

    expect(getAppStatistics(PACKAGE_NAME, pages, MONTH).latestSessions).toEqual(
      [17, 16, 15, 14, 13].map(createOnDay)
    )
  })
})

describe('getPeriodCoverage', () => {
  it('reports full coverage when Guard has run since before the period', () => {
    const intervals = [createSpan('watched', '2027-01-01T09:00:00')]

    expect(getPeriodCoverage(intervals, WEEK, NOW_MS)).toEqual({
      watchedDays: Array(7).fill(true),
      historyStart: null,
      gapSec: 0,
    })
  })

  it('reports the time before the first interval as not watched, but not as a gap', () => {
    const intervals = [createSpan('watched', '2027-01-29T09:00:00')]

    expect(getPeriodCoverage(intervals, WEEK, NOW_MS)).toEqual({
      watchedDays: [false, false, false, false, false, true, true],
      historyStart: toUtc('2027-01-29T09:00:00'),
      gapSec: 0,
    })
  })

  it('marks the days that lie inside a gap', () => {
    const intervals = [
      createSpan('watched', '2027-01-01T09:00:00', '2027-01-25T20:00:00'),
      createSpan('gap', '2027-01-25T20:00:00', '2027-01-28T08:00:00'),
      createSpan('watched', '2027-01-28T08:00:00'),
    ]

    expect(getPeriodCoverage(intervals, WEEK, NOW_MS).watchedDays).toEqual([
      true,
      true,
      false,
      false,
      true,
      true,
      true,
    ])
  })

  it('sums only the parts of gaps inside the period, up to now', () => {
    const intervals = [
      createSpan('gap', '2027-01-20T09:00:00', '2027-01-24T01:00:00'),
      createSpan('watched', '2027-01-24T01:00:00', '2027-01-30T10:00:00'),
      createSpan('locked', '2027-01-25T01:00:00', '2027-01-25T07:00:00'),
      createSpan('gap', '2027-01-30T10:00:00'),
    ]

    expect(getPeriodCoverage(intervals, WEEK, NOW_MS).gapSec).toBe(3 * 3600)
  })
})
