import type { ReactNode } from 'react'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import { Banner } from './Banner'
import { Button } from './Button'
import { RowGroup } from './Card'
import { Row } from './Row'
import { Sheet } from './Sheet'

const LOCK_COSTS = [
  { key: 'indicator', icon: 'circle-dot' },
  { key: 'battery', icon: 'battery-medium' },
  { key: 'dictation', icon: 'keyboard' },
  { key: 'calls', icon: 'phone' },
] as const

interface MicrophonePermissionSheetProps {
  isVisible: boolean
  /** `onClose` runs as well. */
  onGranted: () => void
  onClose: () => void
}

/** Explains the permission before Android asks. After a refusal it stays open and offers the way to grant it. */
export function MicrophonePermissionSheet({
  isVisible,
  onGranted,
  onClose,
}: MicrophonePermissionSheetProps): ReactNode {
  const { t } = useLocalizer()
  const commands = useCommands()
  const permission = useGuardStore((snapshot) => snapshot.microphonePermission)

  async function requestPermission(): Promise<void> {
    if (!(await commands.requestMicrophonePermission())) return
    onClose()
    onGranted()
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('common.microphonePermission.title')}
      description={t('common.microphonePermission.explanation')}
    >
      <RowGroup>
        {LOCK_COSTS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`common.microphonePermission.costs.${key}`)}
          />
        ))}
      </RowGroup>
      {(permission === 'denied' || permission === 'blocked') && (
        <Banner
          tone="warning"
          icon="mic-off"
          title={t('common.microphonePermission.refused')}
        />
      )}
      {permission === 'blocked' ? (
        <Button
          title={t('common.openSettings')}
          isExternal
          onPress={() => void commands.openSettings('app')}
        />
      ) : (
        <Button
          title={
            permission === 'denied'
              ? t('common.microphonePermission.askAgain')
              : t('common.continue')
          }
          onPress={() => void requestPermission()}
        />
      )}
      <Button title={t('common.notNow')} variant="text" onPress={onClose} />
    </Sheet>
  )
}
