import { FlashList } from '@shopify/flash-list'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { getAppLabel } from '@/features/apps/appLabel'
import { filterApps, indexApps } from '@/features/apps/appList'
import { listPickerPackages } from '@/features/history/pickerPackages'
import {
  useAppsStore,
  useDependencies,
  useLocalizer,
} from '@/services/runtimeContext'
import { AppIcon } from './AppIcon'
import { EmptyState } from './EmptyState'
import { Icon } from './Icon'
import type { OverlayProps } from './Overlay'
import { Row, type RowProps } from './Row'
import { SearchField } from './SearchField'
import { Sheet } from './Sheet'
import { RADIUS, useTheme } from './theme'

interface PickerOptionProps extends Pick<
  RowProps,
  'title' | 'description' | 'leading' | 'onPress'
> {
  isSelected: boolean
}

export function PickerOption({
  isSelected,
  ...rowProps
}: PickerOptionProps): ReactNode {
  const { card, primary } = useTheme()
  return (
    <View style={[styles.option, isSelected && { backgroundColor: card }]}>
      <Row
        {...rowProps}
        role="radio"
        aria-checked={isSelected}
        trailing={isSelected && <Icon name="check" color={primary.accent} />}
      />
    </View>
  )
}

interface AppListProps {
  /** Descriptions by package name. These apps are listed first, installed or not. */
  suggestions: ReadonlyMap<string, string>
  selectedPackage: string | null
  onSelect: (packageName: string) => void
  /** `PickerOption`s above the apps; hidden during a search. */
  children?: ReactNode
}

function AppList({
  suggestions,
  selectedPackage,
  onSelect,
  children,
}: AppListProps): ReactNode {
  const { t } = useLocalizer()
  const { runtime } = useDependencies()
  const apps = useAppsStore((snapshot) => snapshot.apps)
  const indexedApps = useMemo(() => indexApps(apps), [apps])
  const [query, setQuery] = useState('')
  const nowMs = runtime.getMoment().epochMs
  const packageNames = listPickerPackages(
    apps,
    filterApps(indexedApps, { filter: 'all', query, nowMs }),
    [...suggestions.keys()],
    query
  )
  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <FlashList
        data={packageNames}
        keyExtractor={(packageName) => packageName}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
        ListHeaderComponent={<>{query === '' && children}</>}
        ListEmptyComponent={
          <EmptyState
            icon="search-x"
            title={t('history.picker.noMatchTitle')}
            description={t('history.picker.noMatchDescription')}
          />
        }
        renderItem={({ item: packageName }) => (
          <PickerOption
            title={getAppLabel(apps, packageName)}
            description={suggestions.get(packageName)}
            leading={<AppIcon packageName={packageName} size={36} />}
            isSelected={packageName === selectedPackage}
            onPress={() => onSelect(packageName)}
          />
        )}
      />
    </>
  )
}

/** A searchable list of the apps that request the microphone. The search starts empty each time it opens. */
export function AppPickerSheet({
  isVisible,
  title,
  description,
  onClose,
  ...listProps
}: OverlayProps & AppListProps & { description?: string }): ReactNode {
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      description={description}
      onClose={onClose}
      hasOwnScrolling
    >
      <AppList {...listProps} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  option: { borderRadius: RADIUS.card, overflow: 'hidden' },
})
