import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Chip } from '@/components/Chip'
import { SCREEN_MARGIN } from '@/components/theme'
import { useHasLargeText } from '@/components/useHasLargeText'
import { APP_FILTERS, type AppFilter } from '@/features/apps/appList'
import { useLocalizer } from '@/services/runtimeContext'

interface FilterChipsProps {
  selectedFilter: AppFilter
  onSelect: (filter: AppFilter) => void
}

export function FilterChips({
  selectedFilter,
  onSelect,
}: FilterChipsProps): ReactNode {
  const { t } = useLocalizer()
  const hasLargeText = useHasLargeText()
  return (
    <View role="radiogroup" aria-label={t('apps.filters.label')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.chips,
          hasLargeText && styles.largeChips,
        ]}
      >
        {APP_FILTERS.map((filter) => (
          <Chip
            key={filter}
            title={t(`apps.filters.${filter}`)}
            isSelected={filter === selectedFilter}
            onPress={() => onSelect(filter)}
          />
        ))}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  largeChips: { paddingVertical: 10 },
})
