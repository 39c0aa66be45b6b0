import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, useTheme, type Tone } from './theme'
import { ThemedText } from './ThemedText'

export function Tag({ text, tone }: { text: string; tone: Tone }): ReactNode {
  const { accent, surface } = useTheme()[tone]
  return (
    <View style={[styles.tag, { backgroundColor: surface }]}>
      <ThemedText variant="tag" color={accent}>
        {text}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADIUS.tag },
})
