import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Emblem } from '@/components/Emblem'
import { ThemedText } from '@/components/ThemedText'
import { useLocalizer } from '@/services/runtimeContext'

export function ChecklistSummary({
  pendingCount,
}: {
  pendingCount: number
}): ReactNode {
  const { t } = useLocalizer()
  const isReady = pendingCount === 0
  return (
    <View style={styles.summary}>
      <Emblem
        icon={isReady ? 'shield-check' : 'shield-alert'}
        tone={isReady ? 'success' : 'warning'}
        size={112}
      />
      <ThemedText role="heading" aria-live="polite" variant="title" isCentered>
        {isReady
          ? t('keepRunning.summary.ready')
          : t('keepRunning.summary.pending', { count: pendingCount })}
      </ThemedText>
      <ThemedText variant="paragraph" isMuted isCentered>
        {isReady
          ? t('keepRunning.summary.readyDescription')
          : t('keepRunning.summary.pendingDescription')}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingBottom: 8,
  },
})
