import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CARD_PADDING } from '@/components/Card'
import { Row } from '@/components/Row'
import { useTheme } from '@/components/theme'
import { useHistoryStore, useLocalizer } from '@/services/runtimeContext'

export function ExportRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useLocalizer()
  const { accent, surface } = useTheme().primary
  const percent = useHistoryStore(({ exportProgress }) =>
    exportProgress === null ? null : Math.round(exportProgress * 100)
  )
  return (
    <View>
      <Row
        icon="share-2"
        title={t('settings.export.title')}
        description={
          percent === null
            ? t('settings.export.description')
            : t('settings.export.progress', { percent })
        }
        onPress={onPress}
      />
      {percent !== null && (
        <View
          accessible
          role="progressbar"
          aria-label={t('settings.export.title')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: surface }]}
        >
          <View
            style={[
              styles.bar,
              { width: `${percent}%`, backgroundColor: accent },
            ]}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    marginHorizontal: CARD_PADDING,
    marginBottom: CARD_PADDING,
    borderRadius: 3,
  },
  bar: { height: 6, borderRadius: 3 },
})
