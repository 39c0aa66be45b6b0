import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Chip } from '@/components/Chip'
import { IconButton } from '@/components/IconButton'
import { SCREEN_MARGIN } from '@/components/theme'
import type { PackageFilter } from '@/features/history/historyFilter'
import { formatAppName } from '@/features/history/rowText'
import { useAppsStore, useLocalizer } from '@/services/runtimeContext'
import { RETENTION_DAYS, type RetentionDays } from '@/types/settings'

interface FilterBarProps {
  packageFilter: PackageFilter
  rangeDays: RetentionDays
  canClear: boolean
  onOpenAppFilter: () => void
  onSelectRange: (rangeDays: RetentionDays) => void
  onClear: () => void
}

export function FilterBar({
  packageFilter,
  rangeDays,
  canClear,
  onOpenAppFilter,
  onSelectRange,
  onClear,
}: FilterBarProps): ReactNode {
  const localizer = useLocalizer()
  const { t } = localizer
  const appName = useAppsStore(
    ({ apps }) =>
      packageFilter && formatAppName(localizer, apps, packageFilter.packageName)
  )
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}
      >
        <Chip
          title={appName ?? t('history.filter.allAppsShort')}
          label={t('history.filter.label', {
            app: appName ?? t('history.filter.allApps'),
          })}
          trailingIcon="chevron-down"
          isSelected={packageFilter !== null}
          onPress={onOpenAppFilter}
        />
        <View
          role="radiogroup"
          aria-label={t('history.filter.range')}
          style={styles.ranges}
        >
          {RETENTION_DAYS.map((count) => (
            <Chip
              key={count}
              title={
                count === rangeDays
                  ? t('common.dayCount', { count })
                  : String(count)
              }
              label={t('history.filter.lastDays', { count })}
              isSelected={count === rangeDays}
              onPress={() => onSelectRange(count)}
            />
          ))}
        </View>
      </ScrollView>
      {canClear && (
        <IconButton
          icon="trash-2"
          label={t('history.clear.action')}
          onPress={onClear}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingRight: 4,
  },
  filters: { gap: 6, paddingLeft: SCREEN_MARGIN },
  ranges: { flexDirection: 'row', gap: 6 },
})
