import { createClosedSession } from '../../../test/fakes/sessionRecords'
import { createInterval } from '../monitoring/interval'
import { buildHistoryRows } from './historyRows'

const toIso = (localTime) => new Date(localTime).toISOString()
const createSession = (time, fields = {}) =>
  createClosedSession(`2027-03-03T${time}`, { id: time, ...fields })

function createGap(start, end) {
  const gap = createInterval('gap', toIso(start), 'guard_off')
  return { ...gap, id: 'gap', endedAt: end && toIso(end) }
}

function buildRows(sessions, input = {}) {
  return buildHistoryRows({
    sessionPages: [sessions],
    intervalPages: [],
    openIntervals: [],
    packageFilter: null,
    rangeStart: '',
    sessionLimit: Infinity,
    expandedSessionIds: new Set(),
    ...input,
  })
}

function describeRow(row) {
  if (row.type === 'day') return `day ${new Date(row.dayStartMs).getDate()}`
  return row.type === 'folded' ? `${row.sessions.length} folded` : row.key
}

const describeRows = (sessions, input = {}) =>
  buildRows(sessions, input).rows.map(describeRow)

const RUN = ['10:00', '10:01', '10:02'].map((time) => createSession(time))

describe('order', () => {
  it('lists the newest start first, whatever the closing order', () => {
    const sessionPages = [
      [createSession('11:00'), createSession('12:00')],
      [createSession('09:00', { durationSec: 5 * 3600 })],
    ]

    expect(describeRows([], { sessionPages })).toEqual([
      'day 3',
      '12:00',
      '11:00',
      '09:00',
    ])
  })

  it('lists a session across midnight under the day of its start', () => {
    const overnight = createClosedSession('2027-03-02T23:50', {
      id: '23:50',
      durationSec: 1800,
    })

    expect(describeRows([createSession('00:00'), overnight])).toEqual([
      'day 3',
      '00:00',
      'day 2',
      '23:50',
    ])
  })

  it('gives a day one heading after the clock was set back', () => {
    const future = createClosedSession('2027-03-09T08:00', { id: '08:00' })

    expect(
      describeRows([createSession('09:00'), future, createSession('10:00')])
    ).toEqual(['day 9', '08:00', 'day 3', '10:00', '09:00'])
  })
})

describe('folding', () => {
  it('folds three sessions that follow each other within a minute', () => {
    expect(describeRows(RUN)).toEqual(['day 3', '3 folded'])
  })

  it('does not fold two sessions', () => {
    expect(describeRows(RUN.slice(1))).toEqual(['day 3', '10:02', '10:01'])
  })

  it('folds across a pause of exactly one minute', () => {
    expect(describeRows([...RUN, createSession('10:03:30')])).toEqual([
      'day 3',
      '4 folded',
    ])
  })

  it.each([
    ['a longer pause', createSession('10:03:31')],
    ['another app', createSession('10:03', { attributedPackage: 'a' })],
    ['a named app', createSession('10:03', { userConfirmedPackage: 'a' })],
    ['another badge', createSession('10:03', { lockResult: 'not_silenced' })],
    ['an unknown duration', createSession('10:03', { durationSec: null })],
  ])('gives a session with %s its own row', (_, session) => {
    expect(describeRows([...RUN, session])).toEqual([
      'day 3',
      session.id,
      '3 folded',
    ])
  })

  it('does not fold across a gap', () => {
    const gap = createGap('2027-03-03T10:01:40', '2027-03-03T10:01:50')

    expect(describeRows(RUN, { intervalPages: [[gap]] })).toEqual([
      'day 3',
      '10:02',
      'gap',
      '10:01',
      '10:00',
    ])
  })

  it('lists the sessions below an expanded row', () => {
    const expandedSessionIds = new Set(['10:01'])

    expect(describeRows(RUN, { expandedSessionIds })).toEqual([
      'day 3',
      '3 folded',
      '10:02',
      '10:01',
      '10:00',
    ])
  })
})

describe('gaps', () => {
  const gap = createGap('2027-03-01T22:00', '2027-03-02T07:00')

  it('lists an open gap, and no other kind of interval', () => {
    const openIntervals = [
      createInterval('locked', toIso('2027-03-03T07:00')),
      createGap('2027-03-03T08:00', null),
    ]

    expect(describeRows([], { openIntervals })).toEqual(['day 3', 'gap'])
  })

  it('keeps gaps under an app filter', () => {
    const packageFilter = { packageName: 'a' }

    expect(
      describeRows(RUN, { intervalPages: [[gap]], packageFilter })
    ).toEqual(['day 1', 'gap'])
  })

  it.each([
    ['2027-03-02T00:00', ['day 1', 'gap']],
    ['2027-03-03T00:00', []],
  ])('lists a gap only if it reaches the range from %s', (start, expected) => {
    expect(
      describeRows([], { intervalPages: [[gap]], rangeStart: toIso(start) })
    ).toEqual(expected)
  })
})

describe('sessionLimit', () => {
  const sessions = [createClosedSession('2027-03-02T09:00'), ...RUN]

  it('completes the day in which the limit is reached', () => {
    expect(describeRows(sessions, { sessionLimit: 1 })).toEqual([
      'day 3',
      '3 folded',
    ])
  })

  it('reports the days and sessions that were not built', () => {
    expect(buildRows(sessions, { sessionLimit: 1 })).toMatchObject({
      matchCount: 4,
      builtSessionCount: 3,
      hasMoreDays: true,
    })
  })
})
