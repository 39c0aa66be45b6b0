import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoTime } from '@/utils/time'
import { createClosedSession } from '../../../test/fakes/sessionRecords'
import { createInterval } from './interval'
import {
  buildTimeline,
  isWindowLoaded,
  listAxisTicks,
  sumSpanMs,
  widenSpans,
} from './timeline'

const NOW_MS = new Date('2027-03-03T15:00:00').getTime()
const NO_RECORDS = {
  sessionPages: [],
  intervalPages: [],
  openSessions: [],
  openIntervals: [],
}

const getPastMs = (hours) => NOW_MS - hours * HOUR_MS
const createSession = (hoursAgo, fields = {}) =>
  createClosedSession(getPastMs(hoursAgo), fields)
const createPastInterval = (kind, startHoursAgo, endHoursAgo = null) => ({
  ...createInterval(kind, toIsoTime(getPastMs(startHoursAgo))),
  endedAt: endHoursAgo === null ? null : toIsoTime(getPastMs(endHoursAgo)),
})
const createSpan = (startHour, endHour) => ({
  startMs: startHour * HOUR_MS,
  endMs: endHour * HOUR_MS,
})
const buildFrom = (records) =>
  buildTimeline({ ...NO_RECORDS, ...records }, NOW_MS)

describe('intervals', () => {
  it('clips a closed interval to the window', () => {
    const intervalPages = [[createPastInterval('watched', 30, 20)]]

    expect(buildFrom({ intervalPages }).spans.watched).toEqual([
      createSpan(0, 4),
    ])
  })

  it('extends an open interval to now', () => {
    const openIntervals = [createPastInterval('gap', 2)]

    expect(buildFrom({ openIntervals }).spans.gap).toEqual([createSpan(22, 24)])
  })

  it('treats time before the first interval as neither watched nor a gap', () => {
    const openIntervals = [createPastInterval('watched', 3)]

    expect(buildFrom({ openIntervals })).toMatchObject({
      spans: { watched: [createSpan(21, 24)], gap: [] },
      hasTimeWithoutData: true,
    })
  })

  it('has no time without data once an interval precedes the window', () => {
    const openIntervals = [createPastInterval('watched', 25)]

    expect(buildFrom({ openIntervals }).hasTimeWithoutData).toBe(false)
  })
})

describe('sessions', () => {
  it('does not count a silenced session as use, also for a trusted app', () => {
    const fields = { outcome: 'trusted', lockResult: 'silenced' }

    expect(
      buildFrom({ sessionPages: [[createSession(1, fields)]] })
    ).toMatchObject({ usedCount: 0, blockedCount: 1, spans: { used: [] } })
  })

  it('gives a session of unknown duration no length', () => {
    const fields = { durationSec: null, endedAt: toIsoTime(getPastMs(1)) }

    expect(
      buildFrom({ sessionPages: [[createSession(7, fields)]] })
    ).toMatchObject({
      spans: { used: [createSpan(17, 17)] },
      hasUnknownDuration: true,
    })
  })

  it('extends an open session to now', () => {
    const openSessions = [
      createSession(1, { endedAt: null, durationSec: null }),
    ]

    expect(buildFrom({ openSessions })).toMatchObject({
      spans: { used: [createSpan(23, 24)] },
      hasUnknownDuration: false,
    })
  })

  it('counts the time of overlapping sessions once', () => {
    const page = [3, 2].map((hoursAgo) =>
      createSession(hoursAgo, { durationSec: 7200 })
    )

    const { spans } = buildFrom({ sessionPages: [page] })

    expect(sumSpanMs(spans.used)).toBe(3 * HOUR_MS)
  })

  it('leaves out a session dated in the future', () => {
    expect(buildFrom({ sessionPages: [[createSession(-2)]] }).usedCount).toBe(0)
  })

  it('reads past a newest page that was closed under a wrong clock', () => {
    const sessionPages = [[createSession(2)], [createSession(9000)]]

    expect(buildFrom({ sessionPages }).usedCount).toBe(1)
  })

  it('reads two pages of 90,000 stored sessions', () => {
    const oldPage = Array(100).fill(createSession(48))
    const pages = [...Array(900).fill(oldPage), [createSession(1)]]
    const readIndexes = []
    const sessionPages = new Proxy(pages, {
      get(target, key) {
        if (key !== 'length') readIndexes.push(key)
        return target[key]
      },
    })

    buildFrom({ sessionPages })

    expect(readIndexes).toEqual(['900', '899'])
  })
})

describe('isWindowLoaded', () => {
  it.each([
    [30, 30, true],
    [20, 30, false],
    [30, 20, false],
  ])(
    'with the oldest session %i hours and the oldest interval %i hours old is %s',
    (sessionHours, intervalHours, expected) => {
      const records = {
        ...NO_RECORDS,
        sessionPages: [[createSession(sessionHours)]],
        intervalPages: [[createPastInterval('watched', 40, intervalHours)]],
      }

      expect(isWindowLoaded(records, NOW_MS)).toBe(expected)
    }
  )
})

describe('widenSpans', () => {
  it('keeps a span at the end of the window inside it', () => {
    expect(widenSpans([createSpan(24, 24)], HOUR_MS)).toEqual([
      createSpan(23, 24),
    ])
  })

  it('merges spans that then overlap', () => {
    const spans = Array.from({ length: 1440 }, (_, minute) => ({
      startMs: minute * MINUTE_MS,
      endMs: minute * MINUTE_MS,
    }))

    expect(widenSpans(spans, HOUR_MS)).toEqual([{ startMs: 0, endMs: DAY_MS }])
  })
})

it('puts axis ticks on every sixth local hour', () => {
  const ticks = listAxisTicks(NOW_MS).map(({ epochMs, position }) => [
    new Date(epochMs).getHours(),
    position,
  ])

  expect(ticks).toEqual([
    [18, 0.125],
    [0, 0.375],
    [6, 0.625],
    [12, 0.875],
  ])
})
