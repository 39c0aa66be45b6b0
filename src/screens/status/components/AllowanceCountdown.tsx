import type { ReactNode } from 'react'
import { useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import { getAllowanceRemainingMs } from '@/features/lock/lockTransitions'
import { useGuardStore, useLocalizer } from '@/services/runtimeContext'
import { SECOND_MS } from '@/utils/time'
import { formatStopwatch } from '../timeText'

export function AllowanceCountdown(): ReactNode {
  const { t, formatTime } = useLocalizer()
  const { accent } = useTheme().warning
  const lock = useGuardStore((snapshot) => snapshot.lock)
  const now = useCurrentMoment(SECOND_MS)
  const remainingMs = getAllowanceRemainingMs(lock, now)
  const kind = lock.allowance?.isOneRecording ? 'oneRecording' : 'timed'
  return (
    <ThemedText variant="label" color={accent} isCentered isTabular>
      {t(`status.countdown.${kind}`, {
        remaining: formatStopwatch(Math.ceil(remainingMs / SECOND_MS)),
        time: formatTime(now.epochMs + remainingMs),
      })}
    </ThemedText>
  )
}
