import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SkeletonRows } from '@/components/SkeletonRows'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useGuardStore, useLocalizer } from '@/services/runtimeContext'

export function ListFooter({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useLocalizer()
  const retentionDays = useGuardStore(({ settings }) => settings.retentionDays)
  return (
    <View style={styles.footer}>
      {isLoading && <SkeletonRows rowCount={2} />}
      <ThemedText variant="detail" isCentered style={styles.note}>
        {isLoading
          ? t('history.loadingOlder')
          : `${t('history.swipeHint')}\n${t('history.retentionNote', { count: retentionDays })}`}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN },
  note: { marginTop: 20 },
})
