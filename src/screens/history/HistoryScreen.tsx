import { startOfDay } from 'date-fns/startOfDay'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { Snackbar } from '@/components/Snackbar'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import { useHistory } from '@/components/useHistory'
import {
  getRangeStart,
  type PackageFilter,
} from '@/features/history/historyFilter'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import type { RetentionDays } from '@/types/settings'
import { MINUTE_MS } from '@/utils/time'
import { AppFilterSheet } from './components/AppFilterSheet'
import { FilterBar } from './components/FilterBar'
import { HistoryList } from './components/HistoryList'
import { useSessionDeletion } from './useSessionDeletion'

export function HistoryScreen(): ReactNode {
  const { t } = useLocalizer()
  const { clearHistory } = useCommands()
  const history = useHistory()
  const retentionDays = useGuardStore(({ settings }) => settings.retentionDays)
  const todayMs = startOfDay(useCurrentMoment(MINUTE_MS).epochMs).getTime()
  const { deletedSessions, deleteSessions, undoDeletion, dismissUndo } =
    useSessionDeletion()
  const [packageFilter, setPackageFilter] = useState<PackageFilter>(null)
  const [selectedDays, setSelectedDays] = useState<RetentionDays | null>(null)
  const [overlay, setOverlay] = useState<'appFilter' | 'clear' | null>(null)

  const rangeDays = selectedDays ?? retentionDays
  const rangeStart = getRangeStart(rangeDays, retentionDays, todayMs)
  const hasSessions = history.sessionPages.some((page) => page.length > 0)
  const hasGaps = history.intervalPages.some((page) =>
    page.some(({ kind }) => kind === 'gap')
  )

  function resetFilters(): void {
    setPackageFilter(null)
    setSelectedDays(null)
  }

  function clearAll(): void {
    dismissUndo()
    resetFilters()
    void clearHistory()
  }

  return (
    <View style={styles.screen}>
      <FilterBar
        packageFilter={packageFilter}
        rangeDays={rangeDays}
        canClear={hasSessions || hasGaps || history.loadStatus === 'failed'}
        onOpenAppFilter={() => setOverlay('appFilter')}
        onSelectRange={setSelectedDays}
        onClear={() => setOverlay('clear')}
      />
      {/* The key restarts the list at its top when a filter changes. */}
      <HistoryList
        key={JSON.stringify([packageFilter, rangeDays])}
        {...history}
        hasSessions={hasSessions}
        packageFilter={packageFilter}
        rangeStart={rangeStart}
        todayMs={todayMs}
        onDelete={deleteSessions}
        onResetFilters={resetFilters}
      />
      {deletedSessions && (
        <Snackbar
          key={deletedSessions[0].id}
          message={t('history.deleted', { count: deletedSessions.length })}
          action={{ title: t('history.undo'), onPress: undoDeletion }}
          onDismiss={dismissUndo}
        />
      )}
      <AppFilterSheet
        isVisible={overlay === 'appFilter'}
        sessionPages={history.sessionPages}
        rangeStart={rangeStart}
        packageFilter={packageFilter}
        onChange={setPackageFilter}
        onClose={() => setOverlay(null)}
      />
      <ConfirmDialog
        isVisible={overlay === 'clear'}
        title={t('history.clear.title')}
        message={t('history.clear.message')}
        confirmTitle={t('history.clear.confirm')}
        onConfirm={clearAll}
        onClose={() => setOverlay(null)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
