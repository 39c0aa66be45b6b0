import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDependencies, useLocalizer } from '@/services/runtimeContext'
import { Button } from './Button'
import { Overlay, type OverlayProps } from './Overlay'
import { RADIUS, useTheme } from './theme'
import { ThemedText } from './ThemedText'

interface ConfirmDialogProps extends Omit<OverlayProps, 'children'> {
  message: string
  confirmTitle: string
  /** `onClose` runs as well. */
  onConfirm: () => void
}

/** Asks before something is deleted. */
export function ConfirmDialog({
  message,
  confirmTitle,
  onConfirm,
  ...overlayProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useLocalizer()
  const { screenPlatform } = useDependencies()
  const theme = useTheme()
  const { bottom } = useSafeAreaInsets()

  function confirm(): void {
    screenPlatform.playHaptic('warning')
    overlayProps.onClose()
    onConfirm()
  }

  return (
    <Overlay {...overlayProps} position="center">
      <View
        style={[
          styles.panel,
          {
            backgroundColor: theme.background,
            borderColor: theme.border,
            marginBottom: bottom + 24,
          },
        ]}
      >
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <ThemedText role="heading" variant="title">
            {overlayProps.title}
          </ThemedText>
          <ThemedText variant="paragraph" isMuted>
            {message}
          </ThemedText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button title={confirmTitle} tone="danger" onPress={confirm} />
          <Button
            title={t('common.cancel')}
            variant="tinted"
            tone="neutral"
            onPress={overlayProps.onClose}
          />
        </View>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 400,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: 8, padding: 20, paddingBottom: 8 },
  buttons: { gap: 8, padding: 20, paddingTop: 12 },
})
