import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppIcon } from '@/components/AppIcon'
import { ThemedText } from '@/components/ThemedText'
import { useHasLargeText } from '@/components/useHasLargeText'

interface AppHeadingProps {
  packageName: string
  /** Undefined for an app that has no entry; the package name is then the title. */
  label: string | undefined
}

export function AppHeading({ packageName, label }: AppHeadingProps): ReactNode {
  const hasLargeText = useHasLargeText()
  return (
    <View style={[styles.heading, !hasLargeText && styles.horizontal]}>
      <AppIcon packageName={packageName} size={64} />
      <View style={styles.texts}>
        <ThemedText
          role="heading"
          variant={label === undefined ? 'headline' : 'title'}
          numberOfLines={4}
        >
          {label ?? packageName}
        </ThemedText>
        {label !== undefined && (
          <ThemedText variant="detail" selectable>
            {packageName}
          </ThemedText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: 14, marginBottom: 4 },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: 2 },
})
