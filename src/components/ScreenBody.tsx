import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GAP, SCREEN_MARGIN, useTheme } from './theme'
import { useHasLargeText } from './useHasLargeText'

export interface ScreenBodyProps {
  /** The screen's main actions, in a card at the bottom. */
  actions?: ReactNode
  children: ReactNode
}

/** A scrolling column, clear of the navigation bar. */
export function ScreenBody({ actions, children }: ScreenBodyProps): ReactNode {
  const theme = useTheme()
  const { bottom } = useSafeAreaInsets()
  // With large text a pinned card would leave no room for the content.
  const isCardPinned = !useHasLargeText() && Boolean(actions)
  const actionCard = Boolean(actions) && (
    <View
      style={[
        styles.actionCard,
        { backgroundColor: theme.background, borderColor: theme.border },
        isCardPinned && [styles.pinned, { marginBottom: bottom + GAP }],
      ]}
    >
      {actions}
    </View>
  )
  return (
    <View style={styles.screen}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SCREEN_MARGIN + (isCardPinned ? 0 : bottom) },
        ]}
      >
        {children}
        {!isCardPinned && actionCard}
      </ScrollView>
      {isCardPinned && actionCard}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: GAP,
  },
  actionCard: { gap: 8, padding: 8, borderWidth: 1, borderRadius: 18 },
  pinned: {
    marginHorizontal: GAP,
    boxShadow: '0 2px 12px rgba(13, 17, 32, 0.1)',
  },
})
