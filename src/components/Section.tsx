import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ThemedText } from './ThemedText'

interface SectionProps {
  title: string
  /** Small print below the content. */
  note?: string
  children: ReactNode
}

export function Section({ title, note, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <ThemedText
        role="heading"
        variant="detailLabel"
        isMuted
        style={styles.text}
      >
        {title}
      </ThemedText>
      {children}
      {note !== undefined && (
        <ThemedText variant="detail" style={styles.text}>
          {note}
        </ThemedText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 4 },
  text: { marginHorizontal: 4 },
})
