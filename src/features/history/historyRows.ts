import { startOfDay } from 'date-fns/startOfDay'
import type { MonitoringInterval } from '@/types/monitoring'
import type { ClosedSession } from '@/types/session'
import {
  filterSessions,
  type PackageFilter,
  type SessionPages,
} from './historyFilter'
import { canFoldSessions, MIN_FOLDED_SESSION_COUNT } from './sessionFolding'
import {
  sumSessions,
  type SessionGroup,
  type SessionTotals,
} from './sessionSummary'
import { groupByStartDay, sortNewestFirst } from './startOrder'

/** The initial `sessionLimit`, and what the list adds to it near its end. */
export const SESSION_LIMIT_STEP = 200

export type HistoryRow = { key: string } & (
  | { type: 'day'; dayStartMs: number; totals: SessionTotals }
  | { type: 'gap'; gap: MonitoringInterval }
  | { type: 'session'; session: ClosedSession; isNested: boolean }
  | { type: 'folded'; sessions: SessionGroup; isExpanded: boolean }
)

export interface HistoryRowsInput {
  sessionPages: SessionPages
  intervalPages: readonly (readonly MonitoringInterval[])[]
  openIntervals: readonly MonitoringInterval[]
  packageFilter: PackageFilter
  /** The result of `getRangeStart`. */
  rangeStart: string
  /** Only the days back to the earliest start among this many latest matches are built. */
  sessionLimit: number
  /** A folded row is expanded when it holds one of these sessions. */
  expandedSessionIds: ReadonlySet<string>
}

export interface HistoryRows {
  rows: HistoryRow[]
  /** Includes the sessions beyond `sessionLimit`. */
  matchCount: number
  /** The sessions in `rows`, folded or not. */
  builtSessionCount: number
  hasMoreDays: boolean
}

/** The app filter does not apply: any app could have recorded during a gap. */
function listGaps({
  intervalPages,
  openIntervals,
  rangeStart,
}: HistoryRowsInput): MonitoringInterval[] {
  const isGapInRange = ({ kind, endedAt }: MonitoringInterval): boolean =>
    kind === 'gap' && (endedAt === null || endedAt > rangeStart)
  return [...intervalPages, openIntervals].flatMap((page) =>
    page.filter(isGapInRange)
  )
}

/** `records` are newest first. A run of foldable sessions ends at a gap. */
function appendRecordRows(
  rows: HistoryRow[],
  records: readonly (ClosedSession | MonitoringInterval)[],
  expandedSessionIds: ReadonlySet<string>
): void {
  let run: ClosedSession[] = []
  records.forEach((record, index) => {
    if ('kind' in record) {
      rows.push({ type: 'gap', key: record.id, gap: record })
      return
    }
    const older = records[index + 1]
    if (older && !('kind' in older) && canFoldSessions(record, older)) {
      run.push(record)
    } else if (run.length === 0) {
      rows.push(createSessionRow(record, false))
    } else {
      appendRunRows(rows, [...run, record], expandedSessionIds)
      run = []
    }
  })
}

function createSessionRow(
  session: ClosedSession,
  isNested: boolean
): HistoryRow {
  return { type: 'session', key: session.id, session, isNested }
}

function appendRunRows(
  rows: HistoryRow[],
  run: readonly ClosedSession[],
  expandedSessionIds: ReadonlySet<string>
): void {
  const isFolded = run.length >= MIN_FOLDED_SESSION_COUNT
  if (isFolded) {
    const isExpanded = run.some(({ id }) => expandedSessionIds.has(id))
    // The oldest session gives the key, which then survives a newly closed session.
    const key = `folded-${run[run.length - 1]?.id}`
    rows.push({
      type: 'folded',
      key,
      sessions: run as SessionGroup,
      isExpanded,
    })
    if (!isExpanded) return
  }
  run.forEach((session) => rows.push(createSessionRow(session, isFolded)))
}

/** The ISO start of the oldest day to build; the empty string when every day is built. */
function getBuildStart(
  matches: readonly ClosedSession[],
  sessionLimit: number
): string {
  if (matches.length <= sessionLimit) return ''
  const earliest = matches
    .slice(-sessionLimit)
    .reduce((left, right) => (left.startedAt < right.startedAt ? left : right))
  return startOfDay(earliest.startedAt).toISOString()
}

/** The rows of the History list, newest start first. It formats no text. */
export function buildHistoryRows(input: HistoryRowsInput): HistoryRows {
  const { sessionPages, packageFilter, rangeStart, sessionLimit } = input
  const matches = filterSessions(sessionPages, packageFilter, rangeStart)
  const allGaps = listGaps(input)
  const buildStart = getBuildStart(matches, sessionLimit)
  const isBuilt = (record: { startedAt: string }): boolean =>
    record.startedAt >= buildStart
  const sessions = matches.filter(isBuilt)
  const gaps = allGaps.filter(isBuilt)

  const sessionsByDay = groupByStartDay(sessions)
  const gapsByDay = groupByStartDay(gaps)
  const dayStartsMs = [
    ...new Set([...sessionsByDay.keys(), ...gapsByDay.keys()]),
  ].sort((first, second) => second - first)

  const rows: HistoryRow[] = []
  for (const dayStartMs of dayStartsMs) {
    const daySessions = sessionsByDay.get(dayStartMs) ?? []
    const dayGaps = gapsByDay.get(dayStartMs) ?? []
    const totals = sumSessions(daySessions)
    rows.push({ type: 'day', key: `day-${dayStartMs}`, dayStartMs, totals })
    appendRecordRows(
      rows,
      sortNewestFirst([...daySessions, ...dayGaps]),
      input.expandedSessionIds
    )
  }
  return {
    rows,
    matchCount: matches.length,
    builtSessionCount: sessions.length,
    hasMoreDays:
      sessions.length < matches.length || gaps.length < allGaps.length,
  }
}
