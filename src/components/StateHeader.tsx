import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ThemedText } from './ThemedText'

interface StateHeaderProps {
  emblem: ReactNode
  /** TalkBack announces each change. */
  title: string
  titleVariant: 'display' | 'title'
  children: ReactNode
}

/** An emblem, a title and its explanation, centred in the height that the cards leave free. */
export function StateHeader({
  emblem,
  title,
  titleVariant,
  children,
}: StateHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {emblem}
      <ThemedText
        role="heading"
        aria-live="polite"
        variant={titleVariant}
        maxFontSizeMultiplier={1.6}
        isCentered
        style={styles.title}
      >
        {title}
      </ThemedText>
      <View style={styles.explanation}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 4,
  },
  title: { width: '100%', maxWidth: 340, marginTop: 10 },
  explanation: { width: '100%', maxWidth: 320, gap: 2, marginTop: 4 },
})
