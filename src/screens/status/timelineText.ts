import { sumSpanMs, type Timeline } from '@/features/monitoring/timeline'
import type { Localizer } from '@/i18n/createLocalizer'
import { formatCoarseDuration } from './timeText'

function formatUsedDuration(
  localizer: Localizer,
  { spans, hasUnknownDuration }: Timeline
): string {
  const usedMs = sumSpanMs(spans.used)
  const duration = formatCoarseDuration(localizer, usedMs)
  if (!hasUnknownDuration) return duration
  return usedMs === 0
    ? localizer.formatSeconds(null)
    : localizer.t('status.timeline.atLeast', { duration })
}

/** "6 sessions · 14 min". The count includes blocked sessions, as History does; the duration does not. */
export function formatTimelineTotals(
  localizer: Localizer,
  timeline: Timeline
): string {
  const { t } = localizer
  const count = timeline.usedCount + timeline.blockedCount
  if (count === 0) return t('status.timeline.noSessions')
  const sessions = t('common.sessionCount', { count })
  return timeline.usedCount === 0
    ? sessions
    : `${sessions} · ${formatUsedDuration(localizer, timeline)}`
}

/** The strip as sentences, for TalkBack. */
export function describeTimeline(
  localizer: Localizer,
  timeline: Timeline
): string {
  const { t } = localizer
  const { spans, usedCount, blockedCount } = timeline
  const describeKind = (kind: 'watched' | 'locked' | 'gap'): string =>
    t(`status.timeline.spoken.${kind}`, {
      duration: formatCoarseDuration(localizer, sumSpanMs(spans[kind])),
    })
  return [
    usedCount === 0
      ? t('status.timeline.spoken.unused')
      : t('status.timeline.spoken.used', {
          count: usedCount,
          duration: formatUsedDuration(localizer, timeline),
        }),
    blockedCount > 0 &&
      t('status.timeline.spoken.blocked', { count: blockedCount }),
    describeKind('watched'),
    spans.locked.length > 0 && describeKind('locked'),
    spans.gap.length > 0 && describeKind('gap'),
    t('status.timeline.spoken.opensHistory'),
  ]
    .filter(Boolean)
    .join(' ')
}
