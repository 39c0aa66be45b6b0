import { useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { useMicrophonePermissionGate } from '@/components/useMicrophonePermissionGate'
import {
  useCommands,
  useDependencies,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import { useIsMicrophoneRefused } from '@/components/useIsMicrophoneRefused'
import { AllowSheet } from './AllowSheet'
import { SystemToggleLink } from './SystemToggleLink'

/** Fits the longest title at the default font size. Two buttons that do not fit side by side stack. */
const MIN_BUTTON_WIDTH = 132

/** The buttons follow what the user asked for (`lock.mode`), never the badge. */
export function LockActions(): ReactNode {
  const { t } = useLocalizer()
  const { screenPlatform } = useDependencies()
  const { lockMicrophone, unlockMicrophone } = useCommands()
  const { runWithPermission, permissionSheet } = useMicrophonePermissionGate()
  const mode = useGuardStore(({ lock }) => lock.mode)
  const isRefused = useIsMicrophoneRefused()
  const { fontScale } = useWindowDimensions()
  const [isAllowSheetOpen, setIsAllowSheetOpen] = useState(false)
  // A schedule or a notification action can end the lock under the open sheet.
  if (isAllowSheetOpen && mode !== 'locked') setIsAllowSheetOpen(false)

  function changeLock(command: () => Promise<void>): void {
    screenPlatform.playHaptic('selection')
    void command()
  }

  const buttonStyle = [
    styles.button,
    { flexBasis: MIN_BUTTON_WIDTH * fontScale },
  ]
  const lockButton = (
    <Button
      title={t('status.action.lock')}
      icon="lock"
      isDisabled={isRefused}
      onPress={() => runWithPermission(() => changeLock(lockMicrophone))}
      style={buttonStyle}
    />
  )
  const unlockButton = (
    <Button
      title={t('status.action.unlock')}
      icon="lock-open"
      variant={mode === 'locked' ? 'filled' : 'tinted'}
      onPress={() => changeLock(unlockMicrophone)}
      style={buttonStyle}
    />
  )
  const allowButton = (
    <Button
      title={t('status.action.allow')}
      icon="timer"
      variant="tinted"
      isDisabled={mode !== 'locked'}
      onPress={() => setIsAllowSheetOpen(true)}
      style={buttonStyle}
    />
  )

  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        {mode === 'locked' ? unlockButton : lockButton}
        {mode === 'temp' ? unlockButton : allowButton}
      </View>
      <SystemToggleLink />
      <AllowSheet
        isVisible={isAllowSheetOpen}
        onClose={() => setIsAllowSheetOpen(false)}
      />
      {permissionSheet}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
})
