import { addHours } from 'date-fns/addHours'
import { startOfHour } from 'date-fns/startOfHour'
import type { ClosedInterval, MonitoringInterval } from '@/types/monitoring'
import type { ClosedSession, MicSession } from '@/types/session'
import { DAY_MS, SECOND_MS, toIsoTime } from '@/utils/time'

const AXIS_STEP_HOURS = 6

type RecordPages<Item> = readonly (readonly Item[])[]

export type SpanKind = MonitoringInterval['kind'] | 'used' | 'blocked'

/** Milliseconds from the start of the 24-hour window, so from 0 to `DAY_MS`. */
export interface TimeSpan {
  startMs: number
  endMs: number
}

/** Stored records are in pages and in closing order, oldest first. */
export interface TimelineRecords {
  sessionPages: RecordPages<ClosedSession>
  intervalPages: RecordPages<ClosedInterval>
  openSessions: readonly MicSession[]
  openIntervals: readonly MonitoringInterval[]
}

export interface Timeline {
  /** The spans of one kind are sorted and do not overlap. */
  spans: Record<SpanKind, TimeSpan[]>
  usedCount: number
  blockedCount: number
  /** The end of a `used` session was not observed, so the total is a lower bound. */
  hasUnknownDuration: boolean
  /** Part of the window lies before the first interval: neither watched nor a gap. */
  hasTimeWithoutData: boolean
}

/**
 * Reads pages from the newest and stops at one that lies wholly before `since`.
 * The newest page never stops the search: it may hold only a record that was
 * closed under a wrong clock.
 */
function listClosedSince<Item extends { endedAt: string }>(
  pages: RecordPages<Item>,
  since: string
): Item[] {
  const records: Item[] = []
  for (let index = pages.length - 1; index >= 0; index--) {
    const page = pages[index] ?? []
    const recentRecords = page.filter(({ endedAt }) => endedAt >= since)
    const isOlderPage = index < pages.length - 1 && page.length > 0
    if (isOlderPage && recentRecords.length === 0) break
    records.push(...recentRecords)
  }
  return records
}

function mergeSpans(spans: readonly TimeSpan[]): TimeSpan[] {
  const merged: TimeSpan[] = []
  const sorted = [...spans].sort(
    (first, second) => first.startMs - second.startMs
  )
  for (const span of sorted) {
    const previous = merged.at(-1)
    if (previous && span.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, span.endMs)
    } else {
      merged.push({ ...span })
    }
  }
  return merged
}

/** Null when no part of the range lies in the window that ends at `nowMs`. */
function clipToWindow(
  startEpochMs: number,
  endEpochMs: number,
  nowMs: number
): TimeSpan | null {
  const windowStartMs = nowMs - DAY_MS
  const startMs = Math.max(0, startEpochMs - windowStartMs)
  const endMs = Math.min(DAY_MS, endEpochMs - windowStartMs)
  return startMs <= endMs ? { startMs, endMs } : null
}

/** A session of unknown duration is a point at its start, not a length. */
function getSessionSpan(session: MicSession, nowMs: number): TimeSpan | null {
  const startMs = Date.parse(session.startedAt)
  const endMs =
    session.endedAt === null
      ? nowMs
      : startMs + (session.durationSec ?? 0) * SECOND_MS
  return clipToWindow(startMs, endMs, nowMs)
}

function getIntervalSpan(
  { startedAt, endedAt }: MonitoringInterval,
  nowMs: number
): TimeSpan | null {
  const endMs = endedAt === null ? nowMs : Date.parse(endedAt)
  return clipToWindow(Date.parse(startedAt), endMs, nowMs)
}

/** The 24 hours before `nowMs`. Its cost does not depend on older records. */
export function buildTimeline(
  records: TimelineRecords,
  nowMs: number
): Timeline {
  const since = toIsoTime(nowMs - DAY_MS)
  const sessions = [
    ...listClosedSince(records.sessionPages, since),
    ...records.openSessions,
  ]
  const intervals = [
    ...listClosedSince(records.intervalPages, since),
    ...records.openIntervals,
  ]
  const listIntervalSpans = (kind: MonitoringInterval['kind']): TimeSpan[] =>
    intervals
      .filter((interval) => interval.kind === kind)
      .flatMap((interval) => getIntervalSpan(interval, nowMs) ?? [])

  const used: TimeSpan[] = []
  const blocked: TimeSpan[] = []
  let hasUnknownDuration = false
  for (const session of sessions) {
    const span = getSessionSpan(session, nowMs)
    if (span === null) continue
    // `outcome` is not enough: the lock also silences trusted apps.
    if (session.lockResult === 'silenced') {
      blocked.push(span)
    } else {
      used.push(span)
      hasUnknownDuration ||=
        session.endedAt !== null && session.durationSec === null
    }
  }

  return {
    spans: {
      watched: mergeSpans(listIntervalSpans('watched')),
      locked: mergeSpans(listIntervalSpans('locked')),
      gap: mergeSpans(listIntervalSpans('gap')),
      used: mergeSpans(used),
      blocked: mergeSpans(blocked),
    },
    usedCount: used.length,
    blockedCount: blocked.length,
    hasUnknownDuration,
    hasTimeWithoutData: intervals.every(({ startedAt }) => startedAt > since),
  }
}

/** Whether the pages loaded so far reach back beyond the window, so that older pages cannot change the timeline. */
export function isWindowLoaded(
  { sessionPages, intervalPages }: TimelineRecords,
  nowMs: number
): boolean {
  const since = toIsoTime(nowMs - DAY_MS)
  return [sessionPages[0]?.[0], intervalPages[0]?.[0]].every(
    (oldest) => oldest !== undefined && oldest.endedAt < since
  )
}

export function sumSpanMs(spans: readonly TimeSpan[]): number {
  return spans.reduce((total, span) => total + span.endMs - span.startMs, 0)
}

/** Makes each span at least `minLengthMs` long, inside the window. This also bounds their number. */
export function widenSpans(
  spans: readonly TimeSpan[],
  minLengthMs: number
): TimeSpan[] {
  return mergeSpans(
    spans.map((span) => {
      const startMs = Math.min(span.startMs, DAY_MS - minLengthMs)
      return { startMs, endMs: Math.max(span.endMs, startMs + minLengthMs) }
    })
  )
}

/** The local hours 0, 6, 12 and 18 inside the window. `position` runs from 0 to 1. */
export function listAxisTicks(
  nowMs: number
): { epochMs: number; position: number }[] {
  const currentHour = startOfHour(nowMs)
  return Array.from({ length: 24 }, (_, index) =>
    addHours(currentHour, index - 23)
  )
    .filter((hour) => hour.getHours() % AXIS_STEP_HOURS === 0)
    .map((hour) => ({
      epochMs: hour.getTime(),
      position: 1 - (nowMs - hour.getTime()) / DAY_MS,
    }))
}
