import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import type { Localizer } from '@/i18n/createLocalizer'
import { DAY_MS, toWholeSeconds } from '@/utils/time'

/** "0:47", "12:05" or "1:02:03". */
export function formatStopwatch(totalSeconds: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0')
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = padDigits(totalSeconds % 60)
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`
}

/** Drops the seconds from one minute on. */
export function formatCoarseDuration(
  { formatSeconds }: Localizer,
  durationMs: number
): string {
  const seconds = toWholeSeconds(durationMs)
  return formatSeconds(seconds < 60 ? seconds : seconds - (seconds % 60))
}

/** "since 07:02", "since 23:10 yesterday" or "for 3 days". */
export function formatSince(
  { t, formatTime }: Localizer,
  startedAt: string,
  nowMs: number
): string {
  const calendarDayCount = differenceInCalendarDays(nowMs, startedAt)
  if (calendarDayCount > 1) {
    const count = Math.floor((nowMs - Date.parse(startedAt)) / DAY_MS)
    return t('status.since.days', { count })
  }
  const day = calendarDayCount === 1 ? 'yesterday' : 'today'
  return t(`status.since.${day}`, { time: formatTime(startedAt) })
}
