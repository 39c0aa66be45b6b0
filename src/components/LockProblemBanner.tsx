import type { ReactNode } from 'react'
import { Banner, type BannerAction } from './Banner'
import type { IconName } from './Icon'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import type { LockProblem } from '@/types/lock'
import { useIsMicrophoneRefused } from './useIsMicrophoneRefused'
import { MicrophonePermissionBanner } from './MicrophonePermissionBanner'

type CaptureProblem = Exclude<LockProblem, 'permissionDenied'>

const ICONS: Record<CaptureProblem, IconName> = {
  pausedForCall: 'phone',
  preempted: 'triangle-alert',
  systemToggleMayBeOff: 'toggle-left',
  needsRestore: 'rotate-ccw',
  unavailable: 'lock-open',
}

/** Why the lock does not hold, or cannot be requested, and the way out. */
export function LockProblemBanner(): ReactNode {
  const { t } = useLocalizer()
  const { retryLock, openSettings } = useCommands()
  const problem = useGuardStore(({ lockProblem }) => lockProblem)
  const isRefused = useIsMicrophoneRefused()
  if (isRefused || problem === 'permissionDenied') {
    return <MicrophonePermissionBanner />
  }
  if (problem === null) return null

  const retry = { title: t('common.tryAgain'), onPress: () => void retryLock() }
  const actions: Record<CaptureProblem, BannerAction[]> = {
    pausedForCall: [],
    preempted: [retry],
    systemToggleMayBeOff: [
      {
        title: t('status.banner.open'),
        onPress: () => void openSettings('privacy'),
      },
    ],
    needsRestore: [{ ...retry, title: t('status.lockProblem.restore') }],
    unavailable: [retry],
  }
  return (
    <Banner
      tone="warning"
      icon={ICONS[problem]}
      title={t(`notifications.guard.problem.${problem}`)}
      description={t(`status.lockProblem.${problem}`)}
      actions={actions[problem]}
    />
  )
}
