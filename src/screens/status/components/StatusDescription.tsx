import type { ReactNode } from 'react'
import { ThemedText } from '@/components/ThemedText'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import type { Localizer } from '@/i18n/createLocalizer'
import { useGuardStore, useLocalizer } from '@/services/runtimeContext'
import type { GuardSnapshot } from '@/services/stores'
import type { StatusBadge } from '@/types/lock'
import { MINUTE_MS } from '@/utils/time'
import { formatSince } from '../timeText'

type DescribedBadge = Exclude<StatusBadge, 'temporarilyAllowed'>

function describeUse(
  { t }: Localizer,
  { openRecordings, guardStatus }: GuardSnapshot
): string {
  if (guardStatus?.isPhoneCallActive) return t('status.description.phoneCall')
  const count = openRecordings.length
  if (count > 1) return t('status.description.severalRecordings', { count })
  return openRecordings[0]?.session.attributedPackage
    ? t('status.description.reportedApp')
    : t('status.description.unknownApp')
}

/** The time is when the capture was last confirmed, which can be later than the request. */
function describeLock(
  localizer: Localizer,
  { lock, openIntervals }: GuardSnapshot,
  nowMs: number
): string {
  const interval = openIntervals.find(({ kind }) => kind === 'locked')
  const heldSince = interval?.startedAt ?? lock.changedAt
  return localizer.t(`status.lockReason.${lock.reason}`, {
    since: formatSince(localizer, heldSince, nowMs),
  })
}

function describeBadge(
  localizer: Localizer,
  badge: DescribedBadge,
  snapshot: GuardSnapshot,
  nowMs: number
): string {
  const { t } = localizer
  switch (badge) {
    case 'guardOff':
      return snapshot.settings.guardEnabled
        ? t('status.description.serviceStarting')
        : t('status.description.guardOff')
    case 'inUse':
      return describeUse(localizer, snapshot)
    case 'locked':
      return describeLock(localizer, snapshot, nowMs)
    case 'idle':
      if (snapshot.lock.mode !== 'locked') return t('status.description.idle')
      return snapshot.lockProblem === null
        ? t('status.description.locking')
        : t('status.description.notLocked')
  }
}

export function StatusDescription({
  badge,
}: {
  badge: DescribedBadge
}): ReactNode {
  const localizer = useLocalizer()
  const { epochMs } = useCurrentMoment(MINUTE_MS)
  const description = useGuardStore((snapshot) =>
    describeBadge(localizer, badge, snapshot, epochMs)
  )
  return (
    <ThemedText variant="paragraph" isMuted isCentered>
      {description}
    </ThemedText>
  )
}
