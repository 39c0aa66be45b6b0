import { useEffect, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocalizer } from '@/services/runtimeContext'
import { IconButton } from './IconButton'
import { Overlay, type OverlayProps } from './Overlay'
import { GAP, RADIUS, SCREEN_MARGIN, useTheme } from './theme'
import { ThemedText } from './ThemedText'

const SLIDE_DISTANCE = 160

interface SheetProps extends OverlayProps {
  description?: string
  /** For `children` that are a list and scroll by themselves; the sheet then takes the full height. */
  hasOwnScrolling?: boolean
}

function SheetPanel({
  title,
  description,
  hasOwnScrolling = false,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useLocalizer()
  const theme = useTheme()
  const { bottom } = useSafeAreaInsets()
  const offset = useSharedValue(SLIDE_DISTANCE)
  useEffect(() => offset.set(withTiming(0, { duration: 220 })), [offset])
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }))

  const content = (
    <>
      {description !== undefined && (
        <ThemedText variant="paragraph" isMuted>
          {description}
        </ThemedText>
      )}
      {children}
    </>
  )
  return (
    <Animated.View
      style={[
        styles.panel,
        hasOwnScrolling && styles.fullHeight,
        {
          backgroundColor: theme.background,
          borderColor: theme.border,
          paddingBottom: bottom,
        },
        slideStyle,
      ]}
    >
      <View style={styles.header}>
        <ThemedText role="heading" variant="title" style={styles.title}>
          {title}
        </ThemedText>
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </View>
      {hasOwnScrolling ? (
        <View style={[styles.content, styles.fullHeight]}>{content}</View>
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {content}
        </ScrollView>
      )}
    </Animated.View>
  )
}

export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay {...props} position="flex-end">
      <SheetPanel {...props} />
    </Overlay>
  )
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 12,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
  },
  title: { flex: 1, paddingVertical: 6 },
  content: {
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
  },
})
