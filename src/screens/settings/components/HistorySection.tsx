import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState, type ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import { RowGroup } from '@/components/Card'
import { Section } from '@/components/Section'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import type { ExportResult } from '@/services/runtimeTypes'
import { ExportRow } from './ExportRow'
import { RetentionRow } from './RetentionRow'

export function HistorySection(): ReactNode {
  const { t } = useLocalizer()
  const { exportHistory } = useCommands()
  const isRetentionDefaulted = useGuardStore(
    (snapshot) => snapshot.isRetentionDefaulted
  )
  const [exportResult, setExportResult] = useState<ExportResult | null>(null)

  // The tab stays mounted, and the result is outdated once the user has left it.
  useFocusEffect(useCallback(() => () => setExportResult(null), []))

  function startExport(): void {
    setExportResult(null)
    void exportHistory().then(setExportResult)
  }

  return (
    <Section title={t('settings.history.section')}>
      {isRetentionDefaulted && (
        <Banner
          tone="warning"
          icon="triangle-alert"
          title={t('settings.history.retentionDefaulted.title')}
          description={t('settings.history.retentionDefaulted.description')}
        />
      )}
      <RowGroup>
        <RetentionRow />
        <ExportRow onPress={startExport} />
      </RowGroup>
      {exportResult === 'empty' && (
        <Banner
          tone="primary"
          icon="info"
          title={t('settings.export.empty.title')}
          description={t('settings.export.empty.description')}
        />
      )}
      {exportResult === 'failed' && (
        <Banner
          tone="danger"
          icon="triangle-alert"
          title={t('settings.export.failed.title')}
          description={t('settings.export.failed.description')}
          actions={[{ title: t('common.tryAgain'), onPress: startExport }]}
        />
      )}
    </Section>
  )
}
