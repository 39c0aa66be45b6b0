import type { ReactNode } from 'react'
import { Button } from '@/components/Button'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/components/theme'
import { useHasLargeText } from '@/components/useHasLargeText'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import type { StatusBadge } from '@/types/lock'
import { useIsTallWindow } from '@/components/useIsTallWindow'
import { AllowanceCountdown } from './AllowanceCountdown'
import { StateHeader } from '@/components/StateHeader'
import { StatusDescription } from './StatusDescription'
import { StatusEmblem } from './StatusEmblem'

const APPEARANCES: Record<
  StatusBadge | 'lockNotHeld',
  { icon: IconName; tone: Tone }
> = {
  idle: { icon: 'shield-check', tone: 'success' },
  lockNotHeld: { icon: 'shield-alert', tone: 'warning' },
  inUse: { icon: 'mic', tone: 'danger' },
  locked: { icon: 'lock', tone: 'primary' },
  temporarilyAllowed: { icon: 'timer', tone: 'warning' },
  guardOff: { icon: 'shield-off', tone: 'neutral' },
}

/** The badge and its explanation. */
export function StatusHeader(): ReactNode {
  const { t } = useLocalizer()
  const { refresh } = useCommands()
  const isTall = useIsTallWindow()
  const hasLargeText = useHasLargeText()
  const badge = useGuardStore((snapshot) => snapshot.badge)
  const mode = useGuardStore(({ lock }) => lock.mode)
  const isGuardEnabled = useGuardStore(({ settings }) => settings.guardEnabled)
  const isLockNotHeld = badge === 'idle' && mode === 'locked'

  return (
    <StateHeader
      emblem={
        <StatusEmblem
          {...APPEARANCES[isLockNotHeld ? 'lockNotHeld' : badge]}
          size={isTall ? 156 : 92}
          isPulsing={badge === 'inUse'}
        />
      }
      title={t(`status.badge.${badge}`)}
      titleVariant={hasLargeText ? 'title' : 'display'}
    >
      {badge !== 'temporarilyAllowed' && <StatusDescription badge={badge} />}
      {mode === 'temp' && <AllowanceCountdown />}
      {badge === 'guardOff' && isGuardEnabled && (
        <Button
          title={t('common.tryAgain')}
          variant="text"
          onPress={() => void refresh()}
        />
      )}
    </StateHeader>
  )
}
