import { useMemo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppIcon } from '@/components/AppIcon'
import { AppPickerSheet, PickerOption } from '@/components/AppPickerSheet'
import { Icon } from '@/components/Icon'
import { RADIUS, useTheme } from '@/components/theme'
import {
  countSessionsByPackage,
  filterSessions,
  type PackageFilter,
  type SessionPages,
} from '@/features/history/historyFilter'
import { useLocalizer } from '@/services/runtimeContext'

const ICON_SIZE = 36

interface AppFilterSheetProps {
  isVisible: boolean
  sessionPages: SessionPages
  rangeStart: string
  packageFilter: PackageFilter
  /** `onClose` runs as well. */
  onChange: (packageFilter: PackageFilter) => void
  onClose: () => void
}

/** The apps with sessions in the range come first, each with its count. */
export function AppFilterSheet({
  isVisible,
  sessionPages,
  rangeStart,
  packageFilter,
  onChange,
  onClose,
}: AppFilterSheetProps): ReactNode {
  const { t } = useLocalizer()
  const { accent, surface } = useTheme().primary
  const sessions = useMemo(
    () => (isVisible ? filterSessions(sessionPages, null, rangeStart) : []),
    [isVisible, sessionPages, rangeStart]
  )
  const counts = useMemo(() => countSessionsByPackage(sessions), [sessions])
  const formatCount = (count: number): string =>
    t('common.sessionCount', { count })

  const suggestions = new Map<string, string>()
  for (const [packageName, count] of counts) {
    if (packageName !== null) suggestions.set(packageName, formatCount(count))
  }

  function selectFilter(selection: PackageFilter): void {
    onClose()
    onChange(selection)
  }

  return (
    <AppPickerSheet
      isVisible={isVisible}
      title={t('history.filter.title')}
      suggestions={suggestions}
      selectedPackage={packageFilter?.packageName ?? null}
      onSelect={(packageName) => selectFilter({ packageName })}
      onClose={onClose}
    >
      <PickerOption
        title={t('history.filter.allApps')}
        description={formatCount(sessions.length)}
        leading={
          <View style={[styles.tile, { backgroundColor: surface }]}>
            <Icon name="layers" size={ICON_SIZE / 2} color={accent} />
          </View>
        }
        isSelected={packageFilter === null}
        onPress={() => selectFilter(null)}
      />
      <PickerOption
        title={t('common.unknownApp')}
        description={formatCount(counts.get(null) ?? 0)}
        leading={<AppIcon packageName={null} size={ICON_SIZE} />}
        isSelected={packageFilter?.packageName === null}
        onPress={() => selectFilter({ packageName: null })}
      />
    </AppPickerSheet>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
})
