import { startOfDay } from 'date-fns/startOfDay'
import { subDays } from 'date-fns/subDays'
import type { ClosedSession, MicSession } from '@/types/session'

export type SessionPages = readonly (readonly ClosedSession[])[]

/** Null selects every app; a null `packageName` selects the unknown app. */
export type PackageFilter = { packageName: string | null } | null

/** The app that a row is listed under: Android's report, or else the user's own finding. */
export function getSessionPackage(session: MicSession): string | null {
  return session.attributedPackage ?? session.userConfirmedPackage
}

/**
 * The ISO time at which the last `rangeDays` calendar days begin. A range that
 * covers the retention hides nothing: its start is the empty string, which
 * precedes every ISO time.
 */
export function getRangeStart(
  rangeDays: number,
  retentionDays: number,
  nowMs: number
): string {
  if (rangeDays >= retentionDays) return ''
  return startOfDay(subDays(nowMs, rangeDays - 1)).toISOString()
}

/** Keeps the closing order of `sessionPages`. */
export function filterSessions(
  sessionPages: SessionPages,
  packageFilter: PackageFilter,
  rangeStart: string
): ClosedSession[] {
  const isMatch = (session: ClosedSession): boolean =>
    session.startedAt >= rangeStart &&
    (packageFilter === null ||
      getSessionPackage(session) === packageFilter.packageName)
  // On Hermes, `concat` copies much faster than `flatMap`.
  return ([] as ClosedSession[]).concat(
    ...sessionPages.map((page) => page.filter(isMatch))
  )
}

/** Highest count first. The key null counts the sessions of the unknown app. */
export function countSessionsByPackage(
  sessions: readonly MicSession[]
): Map<string | null, number> {
  const counts = new Map<string | null, number>()
  for (const session of sessions) {
    const packageName = getSessionPackage(session)
    counts.set(packageName, (counts.get(packageName) ?? 0) + 1)
  }
  return new Map([...counts].sort((first, second) => second[1] - first[1]))
}
