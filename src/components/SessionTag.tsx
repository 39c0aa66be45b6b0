import type { ReactNode } from 'react'
import type { SessionBadge } from '@/features/sessions/sessionBadge'
import { useLocalizer } from '@/services/runtimeContext'
import { Tag } from './Tag'
import type { Tone } from './theme'

const TONE_BY_BADGE: Record<SessionBadge, Tone> = {
  alerted: 'danger',
  notBlocked: 'danger',
  trusted: 'success',
  blocked: 'primary',
  silent: 'neutral',
}

export function SessionTag({ badge }: { badge: SessionBadge }): ReactNode {
  const { t } = useLocalizer()
  return <Tag text={t(`common.badge.${badge}`)} tone={TONE_BY_BADGE[badge]} />
}
