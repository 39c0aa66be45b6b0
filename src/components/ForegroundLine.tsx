import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLocalizer } from '@/services/runtimeContext'
import { ThemedText } from './ThemedText'

/** A long label is cut, and "not confirmed" wraps to the next line; it is never the part that is cut. */
export function ForegroundLine({ label }: { label: string }): ReactNode {
  const { t } = useLocalizer()
  return (
    <View style={styles.line}>
      <ThemedText variant="detail" numberOfLines={1} style={styles.part}>
        {label} ·
      </ThemedText>
      <ThemedText variant="detail" style={styles.part}>
        {t('common.foregroundNotConfirmed')}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  part: { maxWidth: '100%' },
})
