import { isSameDay } from 'date-fns/isSameDay'
import type { Localizer } from '@/i18n/createLocalizer'
import type { ClosedSession, MicSession } from '@/types/session'
import { DAY_MS } from '@/utils/time'
import type { SessionPages } from './historyFilter'

const PRIVACY_DASHBOARD_API_LEVEL = 31
/** Depending on the phone, the dashboard covers from 24 hours up to this age. */
const PRIVACY_DASHBOARD_MAX_AGE_MS = 7 * DAY_MS

export type LockEffect =
  'notBlocked' | 'blocked' | 'pausedForCall' | 'allowed' | 'partlySilenced'

export type AndroidRecordStatus = 'available' | 'expired' | 'unsupported'

export function findSession(
  sessionPages: SessionPages,
  sessionId: string
): ClosedSession | null {
  for (const page of [...sessionPages].reverse()) {
    const session = page.find(({ id }) => id === sessionId)
    if (session) return session
  }
  return null
}

export function getAttribution(
  session: MicSession
): 'reported' | 'namedByUser' | 'unknown' {
  if (session.attributedPackage !== null) return 'reported'
  return session.userConfirmedPackage === null ? 'unknown' : 'namedByUser'
}

/** "Today, 11:42:00 to 11:45:03". The end has its own day when that differs, and is left out when it was not observed. */
export function formatSessionTimes(
  { t, formatDay, formatTimeWithSeconds }: Localizer,
  { startedAt, endedAt, durationSec }: MicSession,
  nowMs: number
): string {
  const formatWithDay = (time: string): string =>
    t('time.dayAndTime', {
      day: formatDay(time, nowMs),
      time: formatTimeWithSeconds(time),
    })
  const start = formatWithDay(startedAt)
  if (endedAt === null) return t('session.times.open', { start })
  if (durationSec === null) return t('session.times.endUnknown', { start })
  return isSameDay(startedAt, endedAt)
    ? t('session.times.sameDay', { start, end: formatTimeWithSeconds(endedAt) })
    : t('session.times.otherDay', { start, end: formatWithDay(endedAt) })
}

/** What the lock did and whether the session got silence. Empty when neither played a part. */
export function listLockEffects(session: MicSession): LockEffect[] {
  if (session.lockResult === 'silenced') return ['blocked']
  const effects: LockEffect[] = []
  if (session.lockResult === 'not_silenced') effects.push('notBlocked')
  if (session.wasLockPaused) effects.push('pausedForCall')
  if (session.lockStateAtStart === 'temp') effects.push('allowed')
  if (session.wasSilenced) effects.push('partlySilenced')
  return effects
}

/** Null when an alert applied. A lock that lost can alert despite a `silent` outcome. */
export function getNoAlertReason({
  outcome,
  attributedPackage,
  lockResult,
}: MicSession): 'trustedApp' | 'trustedForeground' | 'settings' | null {
  if (outcome === 'trusted') {
    return attributedPackage === null ? 'trustedForeground' : 'trustedApp'
  }
  return outcome === 'silent' && lockResult !== 'not_silenced'
    ? 'settings'
    : null
}

/** Whether Android's privacy dashboard can list `session`. `apiLevel` is null until it has been read. */
export function getAndroidRecordStatus(
  session: MicSession,
  apiLevel: number | null,
  nowMs: number
): AndroidRecordStatus {
  if (apiLevel !== null && apiLevel < PRIVACY_DASHBOARD_API_LEVEL) {
    return 'unsupported'
  }
  const ageMs = session.endedAt ? nowMs - Date.parse(session.endedAt) : 0
  return ageMs > PRIVACY_DASHBOARD_MAX_AGE_MS ? 'expired' : 'available'
}
