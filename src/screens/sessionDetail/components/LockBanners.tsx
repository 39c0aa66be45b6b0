import type { ReactNode } from 'react'
import { Banner, type BannerProps } from '@/components/Banner'
import {
  listLockEffects,
  type LockEffect,
} from '@/features/history/sessionDetail'
import { useCommands, useLocalizer } from '@/services/runtimeContext'
import type { MicSession } from '@/types/session'

const APPEARANCE_BY_EFFECT: Record<
  LockEffect,
  Pick<BannerProps, 'tone' | 'icon'>
> = {
  notBlocked: { tone: 'danger', icon: 'triangle-alert' },
  blocked: { tone: 'primary', icon: 'lock' },
  pausedForCall: { tone: 'warning', icon: 'phone' },
  allowed: { tone: 'warning', icon: 'timer' },
  partlySilenced: { tone: 'neutral', icon: 'mic-off' },
}

/** What the lock did to the session, and why. */
export function LockBanners({ session }: { session: MicSession }): ReactNode {
  const { t } = useLocalizer()
  const { openSettings } = useCommands()
  const systemToggleAction = {
    title: t('session.systemToggle'),
    onPress: () => void openSettings('privacy'),
  }
  return listLockEffects(session).map((effect) => (
    <Banner
      key={effect}
      {...APPEARANCE_BY_EFFECT[effect]}
      title={t(`session.lockEffect.${effect}.title`)}
      description={t(`session.lockEffect.${effect}.description`)}
      actions={effect === 'notBlocked' ? [systemToggleAction] : []}
    />
  ))
}
