import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import type { Localizer } from '@/i18n/createLocalizer'
import type { AppIndex } from '@/types/app'
import type { MonitoringInterval } from '@/types/monitoring'
import { getAppLabel, getForegroundLabel } from '../apps/appLabel'
import { getSessionBadge, type SessionBadge } from '../sessions/sessionBadge'
import { getSessionPackage } from './historyFilter'
import {
  countNotes,
  getTimeSpan,
  sumSessions,
  type SessionGroup,
  type SessionTotals,
} from './sessionSummary'

/** The content of a row for one session, or for several folded ones. */
export interface SessionRowText {
  packageName: string | null
  title: string
  isNamedByUser: boolean
  badge: SessionBadge
  startTime: string
  /** Null when the end was not observed. */
  endTime: string | null
  timeRange: string
  duration: string
  foregroundLabel: string | null
  notes: string[]
  /** The whole row, for TalkBack. It has the visible words in their order, so that voice control can match them (WCAG 2.5.3). */
  sentence: string
}

export function formatAppName(
  { t }: Localizer,
  apps: AppIndex,
  packageName: string | null
): string {
  return packageName === null
    ? t('common.unknownApp')
    : getAppLabel(apps, packageName)
}

function formatTotalDuration(
  { t, formatSeconds }: Localizer,
  { sessionCount, knownSeconds, unknownDurationCount }: SessionTotals
): string {
  if (unknownDurationCount === sessionCount) return formatSeconds(null)
  const duration = formatSeconds(knownSeconds)
  return unknownDurationCount > 0
    ? t('history.atLeast', { duration })
    : duration
}

/** "4 sessions · 5 min", or "at least 5 min" when a duration is unknown. */
export function formatTotals(
  localizer: Localizer,
  totals: SessionTotals
): string {
  const count = localizer.t('common.sessionCount', {
    count: totals.sessionCount,
  })
  return `${count} · ${formatTotalDuration(localizer, totals)}`
}

/** Null unless `endedAt` is on a later local day than `startedAt`. */
function formatLaterEnd(
  { t }: Localizer,
  { startedAt, endedAt }: { startedAt: string; endedAt: string | null }
): string | null {
  const count = endedAt ? differenceInCalendarDays(endedAt, startedAt) : 0
  return count > 0 ? t('history.endedLater', { count }) : null
}

function formatNotes({ t }: Localizer, sessions: SessionGroup): string[] {
  const sessionCount = sessions.length
  return countNotes(sessions).map(({ note: noteName, noteCount }) => {
    const note = t(`history.note.${noteName}`)
    return noteCount === sessionCount
      ? note
      : t('history.partialNote', { note, noteCount, sessionCount })
  })
}

function formatForegroundLabels(
  apps: AppIndex,
  sessions: SessionGroup
): string | null {
  const labels = new Set(
    sessions.map((session) => getForegroundLabel(apps, session))
  )
  labels.delete(null)
  return labels.size > 0 ? [...labels].join(', ') : null
}

export function formatSessionRow(
  localizer: Localizer,
  apps: AppIndex,
  sessions: SessionGroup
): SessionRowText {
  const { t, formatTime } = localizer
  const [session] = sessions
  const packageName = getSessionPackage(session)
  const title = formatAppName(localizer, apps, packageName)
  const isNamedByUser = packageName !== session.attributedPackage
  const badge = getSessionBadge(session)
  const timeSpan = getTimeSpan(sessions)
  const start = formatTime(timeSpan.startedAt)
  const end = timeSpan.endedAt && formatTime(timeSpan.endedAt)
  const duration = formatTotalDuration(localizer, sumSessions(sessions))
  const foregroundLabel = formatForegroundLabels(apps, sessions)
  const notes = [
    formatLaterEnd(localizer, timeSpan),
    ...formatNotes(localizer, sessions),
  ].filter((note) => note !== null)

  const timeRange = end === null ? start : `${start} – ${end}`

  const clauses = [
    timeRange,
    title,
    duration,
    t(`common.badge.${badge}`),
    isNamedByUser && t('history.namedByYou'),
    foregroundLabel &&
      `${foregroundLabel} (${t('common.foregroundNotConfirmed')})`,
    ...notes,
    sessions.length > 1 && t('common.sessionCount', { count: sessions.length }),
  ]
  return {
    packageName,
    title,
    isNamedByUser,
    badge,
    startTime: start,
    endTime: end,
    timeRange,
    duration,
    foregroundLabel,
    notes,
    sentence: `${clauses.filter(Boolean).join(', ')}.`,
  }
}

export function formatGapRow(
  localizer: Localizer,
  gap: MonitoringInterval
): { title: string; description: string } {
  const { t, formatTime } = localizer
  const start = formatTime(gap.startedAt)
  const precision = gap.isStartApproximate ? 'Approximate' : ''
  const cause = t(`history.gap.cause.${gap.cause ?? 'unknown'}`)
  const laterEnd = formatLaterEnd(localizer, gap)
  return {
    title:
      gap.endedAt === null
        ? t(`history.gap.open${precision}`, { start })
        : t(`history.gap.closed${precision}`, {
            start,
            end: formatTime(gap.endedAt),
          }),
    description: laterEnd === null ? cause : `${cause} ${laterEnd}.`,
  }
}
