import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useMemo, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppNamesNotice } from '@/components/AppNamesNotice'
import { SearchField } from '@/components/SearchField'
import { StaleScanBanner } from '@/components/StaleScanBanner'
import { GAP, SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import { useTrustFlow } from '@/components/useTrustFlow'
import { filterApps, indexApps, type AppFilter } from '@/features/apps/appList'
import { useLocalizer } from '@/services/runtimeContext'
import type { AppEntry, AppIndex } from '@/types/app'
import { MINUTE_MS } from '@/utils/time'
import { AppRow } from './AppRow'
import { FilterChips } from './FilterChips'
import { NoMatchState } from './NoMatchState'
import { PermissionSummary } from './PermissionSummary'

interface Selection {
  filter: AppFilter
  query: string
}

const ALL_APPS: Selection = { filter: 'all', query: '' }

export function AppList({ apps }: { apps: AppIndex }): ReactNode {
  const { t } = useLocalizer()
  const { bottom } = useSafeAreaInsets()
  const { changeTrust, trustSheet } = useTrustFlow()
  const listRef = useRef<FlashListRef<AppEntry>>(null)
  const [{ filter, query }, setSelection] = useState(ALL_APPS)
  const { epochMs } = useCurrentMoment(MINUTE_MS)
  // Whole minutes keep the rows' props equal between keystrokes.
  const nowMs = epochMs - (epochMs % MINUTE_MS)
  const indexedApps = useMemo(() => indexApps(apps), [apps])
  const visibleApps = useMemo(
    () => filterApps(indexedApps, { filter, query, nowMs }),
    [indexedApps, filter, query, nowMs]
  )
  const hasQuery = query.trim() !== ''
  const hasRows = visibleApps.length > 0

  function changeSelection(changes: Partial<Selection>): void {
    setSelection((selection) => ({ ...selection, ...changes }))
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }

  const header = (
    <View style={styles.header}>
      <StaleScanBanner />
      {filter === 'all' && !hasQuery ? (
        <>
          <PermissionSummary apps={visibleApps} />
          <AppNamesNotice text={t('apps.namesNotice')} />
        </>
      ) : (
        hasRows && (
          <>
            <ThemedText variant="detailLabel" isMuted aria-live="polite">
              {t('apps.resultCount', { count: visibleApps.length })}
            </ThemedText>
            {(filter === 'trusted' || filter === 'recent') && (
              <AppNamesNotice text={t('apps.namesNotice')} />
            )}
          </>
        )
      )}
    </View>
  )
  const footer = (
    <ThemedText variant="detail" style={styles.footer}>
      {t('apps.footnote')}
    </ThemedText>
  )

  return (
    <View style={styles.screen}>
      <View style={styles.search}>
        <SearchField
          query={query}
          onChange={(text) => changeSelection({ query: text })}
        />
      </View>
      <FilterChips
        selectedFilter={filter}
        onSelect={(selectedFilter) =>
          changeSelection({ filter: selectedFilter })
        }
      />
      <FlashList
        ref={listRef}
        data={visibleApps}
        keyExtractor={(app) => app.packageName}
        renderItem={({ item }) => (
          <AppRow app={item} nowMs={nowMs} onTrustChange={changeTrust} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={hasRows ? footer : null}
        ListEmptyComponent={
          <NoMatchState
            filter={filter}
            hasQuery={hasQuery}
            onShowAll={() => changeSelection(ALL_APPS)}
          />
        }
        // By default FlashList would follow the first visible row when a filter moves it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom + SCREEN_MARGIN }}
      />
      {trustSheet}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: GAP },
  header: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: GAP },
})
