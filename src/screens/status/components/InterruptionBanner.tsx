import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import { MINUTE_MS } from '@/utils/time'
import { formatCoarseDuration } from '../timeText'

export function InterruptionBanner(): ReactNode {
  const localizer = useLocalizer()
  const { t, formatDayAndTime } = localizer
  const navigation = useNavigation()
  const { dismissGuardInterruption } = useCommands()
  const { epochMs } = useCurrentMoment(MINUTE_MS)
  const gap = useGuardStore(({ guardInterruption }) => guardInterruption)
  if (gap === null) return null

  const durationMs = Date.parse(gap.endedAt) - Date.parse(gap.startedAt)
  return (
    <Banner
      tone="warning"
      icon="shield-alert"
      title={t('status.banner.interruption.title')}
      description={t('status.banner.interruption.description', {
        start: formatDayAndTime(gap.startedAt, epochMs),
        duration: formatCoarseDuration(localizer, durationMs),
      })}
      actions={[
        {
          title: t('common.dismiss'),
          onPress: () => void dismissGuardInterruption(),
        },
        {
          title: t('status.banner.interruption.fix'),
          onPress: () => navigation.navigate('KeepGuardRunning'),
        },
      ]}
    />
  )
}
