import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocalizer } from '@/services/runtimeContext'
import { IconButton } from './IconButton'
import {
  DARK_THEME,
  GAP,
  LIGHT_THEME,
  RADIUS,
  SCREEN_MARGIN,
  useTheme,
} from './theme'
import { ThemedText } from './ThemedText'
import { Touchable } from './Touchable'

const TIMEOUT_MS = 8000

interface SnackbarProps {
  message: string
  action: { title: string; onPress: () => void }
  /** Runs at the timeout too, unless TalkBack is on. A new identity restarts the timeout. */
  onDismiss: () => void
}

/** A message with one action at the bottom of its parent, in the opposite theme's colours. */
export function Snackbar({
  message,
  action,
  onDismiss,
}: SnackbarProps): ReactNode {
  const { t } = useLocalizer()
  const inverseTheme = useTheme().isDark ? LIGHT_THEME : DARK_THEME
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
        if (!isEnabled) onDismiss()
      })
    }, TIMEOUT_MS)
    return () => clearTimeout(timeoutId)
  }, [onDismiss])

  return (
    <View
      aria-live="polite"
      style={[
        styles.bar,
        { backgroundColor: inverseTheme.card, bottom: bottom + GAP },
      ]}
    >
      <ThemedText color={inverseTheme.text} style={styles.message}>
        {message}
      </ThemedText>
      <View style={styles.buttons}>
        <Touchable onPress={action.onPress} style={styles.action}>
          <ThemedText variant="label" color={inverseTheme.primary.accent}>
            {action.title}
          </ThemedText>
        </Touchable>
        <IconButton
          icon="x"
          label={t('common.dismiss')}
          color={inverseTheme.textMuted}
          onPress={onDismiss}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: GAP,
    right: GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  action: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.button,
  },
})
