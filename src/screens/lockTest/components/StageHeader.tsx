import type { ReactNode } from 'react'
import { Emblem } from '@/components/Emblem'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { LOCK_TEST_TIMEOUT_MINUTES } from '@/features/lock/lockTest'
import { StateHeader } from '@/components/StateHeader'
import { useIsTallWindow } from '@/components/useIsTallWindow'
import { useLocalizer } from '@/services/runtimeContext'
import type { LockTestStage } from '../useLockTest'

const APPEARANCES: Record<LockTestStage, { icon: IconName; tone: Tone }> = {
  intro: { icon: 'flask-conical', tone: 'primary' },
  locking: { icon: 'hourglass', tone: 'neutral' },
  notHeld: { icon: 'lock-open', tone: 'warning' },
  ready: { icon: 'lock', tone: 'primary' },
  recorded: { icon: 'audio-lines', tone: 'primary' },
  silenced: { icon: 'shield-check', tone: 'success' },
  notSilenced: { icon: 'shield-x', tone: 'danger' },
  noRecording: { icon: 'search-x', tone: 'neutral' },
  inconclusive: { icon: 'circle-question-mark', tone: 'warning' },
  expired: { icon: 'timer-off', tone: 'neutral' },
}

export function StageHeader({ stage }: { stage: LockTestStage }): ReactNode {
  const { t } = useLocalizer()
  const isTall = useIsTallWindow()
  return (
    <StateHeader
      emblem={<Emblem {...APPEARANCES[stage]} size={isTall ? 176 : 92} />}
      title={t(`lockTest.state.${stage}.title`)}
      titleVariant="title"
    >
      <ThemedText variant="paragraph" isMuted isCentered>
        {t(`lockTest.state.${stage}.description`, {
          minutes: LOCK_TEST_TIMEOUT_MINUTES,
        })}
      </ThemedText>
    </StateHeader>
  )
}
