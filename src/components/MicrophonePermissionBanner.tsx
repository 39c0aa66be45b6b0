import type { ReactNode } from 'react'
import { Banner, type BannerAction } from './Banner'
import { useMicrophonePermissionGate } from './useMicrophonePermissionGate'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'

/** The missing microphone permission, with the way to grant it that Android still offers. */
export function MicrophonePermissionBanner(): ReactNode {
  const { t } = useLocalizer()
  const commands = useCommands()
  const { runWithPermission, permissionSheet } = useMicrophonePermissionGate()
  const permission = useGuardStore((snapshot) => snapshot.microphonePermission)

  function getAction(): BannerAction {
    switch (permission) {
      case 'blocked':
        return {
          title: t('common.openSettings'),
          onPress: () => void commands.openSettings('app'),
        }
      case 'denied':
        return {
          title: t('common.microphonePermission.askAgain'),
          onPress: () => void commands.requestMicrophonePermission(),
        }
      default:
        return {
          title: t('status.banner.allow'),
          onPress: () => runWithPermission(() => void commands.retryLock()),
        }
    }
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="mic-off"
        title={t('common.microphonePermission.refused')}
        actions={[getAction()]}
      />
      {permissionSheet}
    </>
  )
}
