import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppNamesNotice } from '@/components/AppNamesNotice'
import { ScreenBody } from '@/components/ScreenBody'
import { GAP, SCREEN_MARGIN } from '@/components/theme'
import type { PackageFilter } from '@/features/history/historyFilter'
import {
  buildHistoryRows,
  SESSION_LIMIT_STEP,
  type HistoryRow,
} from '@/features/history/historyRows'
import type { SessionGroup } from '@/features/history/sessionSummary'
import { useGuardStore, useLocalizer } from '@/services/runtimeContext'
import type { HistorySnapshot } from '@/services/stores'
import { DayHeading } from './DayHeading'
import { GapRow } from './GapRow'
import { ListFooter } from './ListFooter'
import { LoadFailureBanner, NoSessionsState } from './NoSessionsState'
import { FoldedRow, SessionRow } from './SessionRows'

/** Keeps the end of the list clear of the snackbar. */
const BOTTOM_PADDING = 72

interface HistoryListProps extends Omit<HistorySnapshot, 'exportProgress'> {
  /** Whether any session is loaded, regardless of the filters. */
  hasSessions: boolean
  packageFilter: PackageFilter
  rangeStart: string
  todayMs: number
  onDelete: (sessions: SessionGroup) => Promise<boolean>
  onResetFilters: () => void
}

export function HistoryList({
  loadStatus,
  sessionPages,
  intervalPages,
  hasSessions,
  packageFilter,
  rangeStart,
  todayMs,
  onDelete,
  onResetFilters,
}: HistoryListProps): ReactNode {
  const { t } = useLocalizer()
  const { bottom } = useSafeAreaInsets()
  const openIntervals = useGuardStore((snapshot) => snapshot.openIntervals)
  const [sessionLimit, setSessionLimit] = useState(SESSION_LIMIT_STEP)
  const [expandedSessionIds, setExpandedSessionIds] = useState<
    ReadonlySet<string>
  >(new Set())

  const { rows, matchCount, builtSessionCount, hasMoreDays } = useMemo(
    () =>
      buildHistoryRows({
        sessionPages,
        intervalPages,
        openIntervals,
        packageFilter,
        rangeStart,
        sessionLimit,
        expandedSessionIds,
      }),
    [
      sessionPages,
      intervalPages,
      openIntervals,
      packageFilter,
      rangeStart,
      sessionLimit,
      expandedSessionIds,
    ]
  )

  const setExpanded = useCallback(
    (sessions: SessionGroup, isExpanded: boolean) =>
      setExpandedSessionIds((previousIds) => {
        const ids = new Set(previousIds)
        sessions.forEach(({ id }) =>
          isExpanded ? ids.add(id) : ids.delete(id)
        )
        return ids
      }),
    []
  )

  const renderRow = useCallback(
    ({ item: row }: { item: HistoryRow }) => {
      switch (row.type) {
        case 'day':
          return (
            <DayHeading
              dayStartMs={row.dayStartMs}
              totals={row.totals}
              todayMs={todayMs}
            />
          )
        case 'gap':
          return <GapRow gap={row.gap} />
        case 'session':
          return (
            <SessionRow
              session={row.session}
              isNested={row.isNested}
              onDelete={onDelete}
            />
          )
        case 'folded':
          return (
            <FoldedRow
              sessions={row.sessions}
              isExpanded={row.isExpanded}
              onChangeExpanded={setExpanded}
              onDelete={onDelete}
            />
          )
      }
    },
    [todayMs, onDelete, setExpanded]
  )

  const namesNotice = Boolean(packageFilter?.packageName) && (
    <AppNamesNotice text={t('history.namesNotice')} />
  )
  const noSessionsState = matchCount === 0 && (
    <NoSessionsState
      loadStatus={loadStatus}
      hasSessions={hasSessions}
      isCompact={rows.length > 0}
      onResetFilters={onResetFilters}
    />
  )
  if (rows.length === 0) {
    return (
      <ScreenBody>
        {namesNotice}
        {noSessionsState}
      </ScreenBody>
    )
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      // A new or restored first row must not be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (hasMoreDays) setSessionLimit(builtSessionCount + SESSION_LIMIT_STEP)
      }}
      tabIndex={0}
      contentContainerStyle={{ paddingBottom: bottom + BOTTOM_PADDING }}
      ListHeaderComponent={
        <View style={styles.header}>
          {namesNotice}
          {noSessionsState}
          {matchCount > 0 && loadStatus === 'failed' && <LoadFailureBanner />}
        </View>
      }
      ListFooterComponent={
        matchCount > 0 && loadStatus !== 'failed' ? (
          <ListFooter isLoading={hasMoreDays || loadStatus !== 'loaded'} />
        ) : null
      }
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingHorizontal: SCREEN_MARGIN },
})
