import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLocalizer } from '@/services/runtimeContext'
import { Logo } from './Logo'
import { SCREEN_MARGIN } from './theme'
import { ThemedText } from './ThemedText'

export function BrandHeader(): ReactNode {
  const { t } = useLocalizer()
  return (
    <View style={styles.header}>
      <Logo size={32} />
      <ThemedText role="heading" variant="headline">
        {t('common.appName')}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 4,
  },
})
