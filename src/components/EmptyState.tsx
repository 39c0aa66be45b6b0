import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from './Button'
import { Emblem } from './Emblem'
import type { IconName } from './Icon'
import type { Tone } from './theme'
import { ThemedText } from './ThemedText'

interface EmptyStateProps {
  icon: IconName
  tone?: Tone
  title: string
  description: string
  action?: { title: string; onPress: () => void }
}

/** For empty, no-match and error states. It fills and centres in its parent, which should scroll. */
export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  description,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Emblem icon={icon} tone={tone} />
      <ThemedText
        role="heading"
        variant="headline"
        isCentered
        style={styles.title}
      >
        {title}
      </ThemedText>
      <ThemedText
        variant="paragraph"
        isMuted
        isCentered
        style={styles.description}
      >
        {description}
      </ThemedText>
      {action && <Button {...action} variant="tinted" style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingTop: 24,
    paddingBottom: 64,
  },
  title: { marginTop: 16 },
  description: { marginTop: 6, maxWidth: 320 },
  action: { marginTop: 20, paddingHorizontal: 24 },
})
