import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'
import type { MonitoringInterval } from '@/types/monitoring'
import type { MicSession } from '@/types/session'
import { toIsoTime, toWholeSeconds } from '@/utils/time'

export const WEEK_DAY_COUNT = 7
export const MONTH_DAY_COUNT = 30
const LATEST_SESSION_COUNT = 5

/** One local calendar day. `start` is inclusive and `end` exclusive. */
export interface DayRange {
  start: string
  end: string
}

export interface AppStatistics {
  /** One count per day of the period, oldest first. */
  dailyCounts: number[]
  weekCount: number
  /** Null when the period is shorter than 30 days. */
  monthCount: number | null
  /** Sessions of the period for which Android named no app; any of them could be this app's. */
  unattributedCount: number
  /** Newest first, from all retained sessions. */
  latestSessions: MicSession[]
}

export interface PeriodCoverage {
  /** For each day, whether Guard watched any part of it. */
  watchedDays: boolean[]
  /** The start of the recorded history, when it lies inside the period. */
  historyStart: string | null
  /** The total length of the gaps in the period. */
  gapSec: number
}

/** The days that end with today, oldest first: 30, or fewer when retention cannot cover them. */
export function listPeriodDays(
  nowMs: number,
  retentionDays: number
): DayRange[] {
  const dayCount = Math.min(MONTH_DAY_COUNT, retentionDays)
  const firstDay = addDays(startOfDay(nowMs), 1 - dayCount)
  return Array.from({ length: dayCount }, (_, index) => ({
    start: addDays(firstDay, index).toISOString(),
    end: addDays(firstDay, index + 1).toISOString(),
  }))
}

function getPeriodRange(days: readonly DayRange[]): DayRange {
  return { start: days[0]?.start ?? '', end: days.at(-1)?.end ?? '' }
}

function containsTime(range: DayRange | undefined, time: string): boolean {
  return range !== undefined && time >= range.start && time < range.end
}

function findDayIndex(days: readonly DayRange[], time: string): number {
  return days.findIndex((day) => containsTime(day, time))
}

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0)
}

/** Costs one comparison for a session that is older than all of a full `latestSessions`. */
function insertIfLatest(
  latestSessions: MicSession[],
  session: MicSession
): void {
  const oldest = latestSessions[LATEST_SESSION_COUNT - 1]
  if (oldest && session.startedAt <= oldest.startedAt) return
  const index = latestSessions.filter(
    ({ startedAt }) => startedAt >= session.startedAt
  ).length
  latestSessions.splice(index, 0, session)
  latestSessions.splice(LATEST_SESSION_COUNT)
}

/** Counts only sessions that Android attributed to `packageName`, each on the day of its start. */
export function getAppStatistics(
  packageName: string,
  sessionPages: readonly (readonly MicSession[])[],
  days: readonly DayRange[]
): AppStatistics {
  const period = getPeriodRange(days)
  const dailyCounts = days.map(() => 0)
  const latestSessions: MicSession[] = []
  let unattributedCount = 0
  let dayIndex = 0

  // The result is independent of the order; newest first needs the fewest insertions.
  for (const page of [...sessionPages].reverse()) {
    for (const session of page) {
      const { attributedPackage, startedAt } = session
      const isInPeriod = containsTime(period, startedAt)
      if (attributedPackage === null && isInPeriod) unattributedCount++
      if (attributedPackage !== packageName) continue
      insertIfLatest(latestSessions, session)
      if (!isInPeriod) continue
      // Consecutive sessions mostly share a day, which saves the search.
      if (!containsTime(days[dayIndex], startedAt))
        dayIndex = findDayIndex(days, startedAt)
      dailyCounts[dayIndex] = (dailyCounts[dayIndex] ?? 0) + 1
    }
  }

  return {
    dailyCounts,
    weekCount: sumValues(dailyCounts.slice(-WEEK_DAY_COUNT)),
    monthCount: days.length < MONTH_DAY_COUNT ? null : sumValues(dailyCounts),
    unattributedCount,
    latestSessions,
  }
}

/** How much of the period Guard watched. `intervals` are in chronological order, the open ones last. */
export function getPeriodCoverage(
  intervals: readonly MonitoringInterval[],
  days: readonly DayRange[],
  nowMs: number
): PeriodCoverage {
  const period = getPeriodRange(days)
  const now = toIsoTime(nowMs)
  const spans = intervals
    .filter(
      ({ kind, endedAt }) =>
        kind !== 'locked' && (endedAt ?? now) > period.start
    )
    .map(({ kind, startedAt, endedAt }) => ({
      isWatched: kind === 'watched',
      start: startedAt > period.start ? startedAt : period.start,
      end: endedAt ?? now,
    }))
  const gapLengthsMs = spans
    .filter(({ isWatched }) => !isWatched)
    .map(({ start, end }) => Math.max(0, Date.parse(end) - Date.parse(start)))
  const firstStart = spans[0]?.start ?? now

  return {
    watchedDays: days.map((day) =>
      spans.some(
        ({ isWatched, start, end }) =>
          isWatched && start < day.end && end > day.start
      )
    ),
    historyStart: firstStart > period.start ? firstStart : null,
    gapSec: toWholeSeconds(sumValues(gapLengthsMs)),
  }
}
