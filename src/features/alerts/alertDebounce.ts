import type { AlertSeries } from '@/types/guardRecords'
import type { MicSession } from '@/types/session'
import type { Moment } from '@/types/time'
import { MINUTE_MS, SECOND_MS } from '@/utils/time'
import { getElapsedMs } from '../guard/moment'

const DEBOUNCE_MS = 10 * SECOND_MS
const SOUND_INTERVAL_MS = 5 * MINUTE_MS

export type AlertKind = 'started' | 'blocked' | 'notBlocked'

export interface Alert {
  /** Alerts with the same key replace each other. */
  key: string
  kind: AlertKind
  session: MicSession
  hasSound: boolean
  /** Recordings since `firstStartedAt`, including the debounced ones. */
  recordingCount: number
  firstStartedAt: string
}

/** Unknown apps share one key. A "not blocked" warning is never debounced by another kind. */
export function getAlertKey(kind: AlertKind, session: MicSession): string {
  const prefix = kind === 'notBlocked' ? 'warning' : 'alert'
  return `${prefix}:${session.attributedPackage ?? ''}`
}

function isWithin(
  start: Moment | null | undefined,
  now: Moment,
  durationMs: number
): boolean {
  const elapsedMs = start ? getElapsedMs(start, now) : null
  return elapsedMs !== null && elapsedMs < durationMs
}

/** Counts a recording in its series. `alert` is null when the recording is debounced. */
export function debounceAlert(
  allSeries: readonly AlertSeries[],
  request: { kind: AlertKind; session: MicSession; isSoundAllowed: boolean },
  now: Moment
): { alertSeries: AlertSeries[]; alert: Alert | null } {
  const { kind, session, isSoundAllowed } = request
  const key = getAlertKey(kind, session)
  const activeSeries = allSeries.filter(({ lastRecording }) =>
    isWithin(lastRecording, now, SOUND_INTERVAL_MS)
  )
  const previous = activeSeries.find((series) => series.key === key)
  const isDebounced =
    previous !== undefined && isWithin(previous.lastAlert, now, DEBOUNCE_MS)
  const hasSound =
    isSoundAllowed &&
    !isDebounced &&
    !isWithin(previous?.lastSound, now, SOUND_INTERVAL_MS)
  const recordingCount = (previous?.recordingCount ?? 0) + 1
  const firstStartedAt = previous?.firstStartedAt ?? session.startedAt

  return {
    alertSeries: [
      ...activeSeries.filter((series) => series !== previous),
      {
        key,
        recordingCount,
        firstStartedAt,
        lastRecording: now,
        lastAlert: isDebounced ? previous.lastAlert : now,
        lastSound: hasSound ? now : (previous?.lastSound ?? null),
      },
    ],
    alert: isDebounced
      ? null
      : { key, kind, session, hasSound, recordingCount, firstStartedAt },
  }
}
