import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useLocalizer } from '@/services/runtimeContext'
import type { AppEntry } from '@/types/app'

/** How many of `apps` hold the permission, as a sentence and a bar. */
export function PermissionSummary({
  apps,
}: {
  apps: readonly AppEntry[]
}): ReactNode {
  const { t } = useLocalizer()
  const theme = useTheme()
  const grantedCount = apps.filter((app) => app.micGranted).length
  const segments = [
    { flex: grantedCount, backgroundColor: theme.warning.accent },
    { flex: apps.length - grantedCount, backgroundColor: theme.border },
  ].filter(({ flex }) => flex > 0)
  return (
    <Card style={styles.card}>
      <ThemedText variant="label">
        {t('apps.summary', { count: grantedCount, total: apps.length })}
      </ThemedText>
      <View style={styles.bar}>
        {segments.map((segment) => (
          <View
            key={segment.backgroundColor}
            style={[styles.segment, segment]}
          />
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 6, minWidth: 6, borderRadius: 3 },
})
