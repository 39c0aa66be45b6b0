import type { ReactNode } from 'react'
import { ThemedText } from '@/components/ThemedText'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import { getElapsedMs } from '@/features/guard/moment'
import type { Moment } from '@/types/time'
import { SECOND_MS, toWholeSeconds } from '@/utils/time'
import { formatStopwatch } from '../timeText'

interface ElapsedTimeProps {
  start: Moment
  color: string
}

/** Owns the timer, so that a tick renders this text only. */
export function ElapsedTime({ start, color }: ElapsedTimeProps): ReactNode {
  const elapsedMs = getElapsedMs(start, useCurrentMoment(SECOND_MS))
  if (elapsedMs === null) return null
  return (
    <ThemedText variant="title" color={color} isTabular>
      {formatStopwatch(toWholeSeconds(Math.max(0, elapsedMs)))}
    </ThemedText>
  )
}
