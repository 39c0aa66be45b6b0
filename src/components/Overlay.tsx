import type { ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocalizer } from '@/services/runtimeContext'
import { useTheme } from './theme'

export interface OverlayProps {
  isVisible: boolean
  title: string
  /** Runs for the back button and for a tap outside. */
  onClose: () => void
  children?: ReactNode
}

/** The modal layer under a sheet or a dialog. `children` mount only while it is visible. */
export function Overlay({
  isVisible,
  title,
  onClose,
  position,
  children,
}: OverlayProps & { position: 'center' | 'flex-end' }): ReactNode {
  const { t } = useLocalizer()
  const theme = useTheme()
  const { top } = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      onRequestClose={onClose}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.layer,
          { justifyContent: position, paddingTop: top + 24 },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
})
