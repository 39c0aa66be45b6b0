import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Chip } from '@/components/Chip'
import { IconButton } from '@/components/IconButton'
import { SCREEN_MARGIN } from '@/components/theme'
import { useHasLargeText } from '@/components/useHasLargeText'
import type { PackageFilter } from '@/features/history/historyFilter'
import { formatAppName } from '@/features/history/rowText'
import { useAppsStore, useLocalizer } from '@/services/runtimeContext'
import { RETENTION_DAYS, type RetentionDays } from '@/types/settings'

/** Below this width, at a font scale of 1, the chips have short titles. */
const MIN_FULL_TITLE_WIDTH = 400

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
  const hasLargeText = useHasLargeText()
  const { width, fontScale } = useWindowDimensions()
  const isNarrow = width < MIN_FULL_TITLE_WIDTH * fontScale
  const allAppsKey = isNarrow
    ? 'history.filter.allAppsShort'
    : 'history.filter.allApps'
  const daysKey = isNarrow ? 'history.filter.daysShort' : 'common.dayCount'
  return (
    <View style={styles.bar}>
      <View style={[styles.filters, hasLargeText && styles.wrapping]}>
        <View style={styles.appChip}>
          <Chip
            title={appName ?? t(allAppsKey)}
            label={t('history.filter.label', {
              app: appName ?? t('history.filter.allApps'),
            })}
            trailingIcon="chevron-down"
            isSelected={packageFilter !== null}
            onPress={onOpenAppFilter}
          />
        </View>
        <View
          role="radiogroup"
          aria-label={t('history.filter.range')}
          style={styles.ranges}
        >
          {RETENTION_DAYS.map((count) => (
            <Chip
              key={count}
              title={
                count === rangeDays ? t(daysKey, { count }) : String(count)
              }
              label={t('history.filter.lastDays', { count })}
              isSelected={count === rangeDays}
              onPress={() => onSelectRange(count)}
            />
          ))}
        </View>
      </View>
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
  filters: {
    flex: 1,
    flexDirection: 'row',
    columnGap: 4,
    paddingLeft: SCREEN_MARGIN,
  },
  wrapping: { flexWrap: 'wrap', rowGap: 6, paddingTop: 4 },
  appChip: { flexShrink: 1 },
  ranges: { flexDirection: 'row', gap: 4 },
})
