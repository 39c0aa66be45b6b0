import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from '@/components/Icon'
import { SCREEN_MARGIN, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable, type TouchableProps } from '@/components/Touchable'
import { useDependencies, useLocalizer } from '@/services/runtimeContext'

/** A swipe that is released beyond this distance deletes the row. */
const DELETE_THRESHOLD = 120

interface DeletableRowProps extends TouchableProps {
  /** Resolves to whether the row was deleted; otherwise it slides back. */
  onDelete: () => Promise<boolean>
}

/** A button that a swipe to the left, or TalkBack's Delete action, deletes. Key it by its content: the list recycles rows. */
export function DeletableRow({
  onDelete,
  ...touchableProps
}: DeletableRowProps): ReactNode {
  const { t } = useLocalizer()
  const { screenPlatform } = useDependencies()
  const theme = useTheme()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isSwiping, setIsSwiping] = useState(false)

  async function deleteRow(): Promise<void> {
    screenPlatform.playHaptic('warning')
    if (!(await onDelete())) swipeableRef.current?.close()
  }

  const renderBackdrop = (): ReactNode => (
    <View
      aria-hidden
      style={[styles.backdrop, { backgroundColor: theme.danger.accent }]}
    >
      <ThemedText variant="label" color={theme.onAccent}>
        {t('history.delete')}
      </ThemedText>
      <Icon name="trash-2" color={theme.onAccent} />
    </View>
  )
  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={renderBackdrop}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => void deleteRow()}
      childrenContainerStyle={{ backgroundColor: theme.background }}
    >
      <Touchable
        {...touchableProps}
        disabled={isSwiping}
        accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') void deleteRow()
        }}
      />
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    // Without the margin, a fractional row height shows a coloured line between rows.
    marginVertical: 1,
    paddingRight: SCREEN_MARGIN,
  },
})
