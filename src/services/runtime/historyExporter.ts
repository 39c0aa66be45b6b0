import { formatISO } from 'date-fns/formatISO'
import { formatCsvHeader, formatCsvRows } from '@/features/export/historyCsv'
import type { ExportResult } from '../runtimeTypes'
import type { RuntimeResources } from './runtimeResources'

async function writeAndShare({
  platform,
  stores,
}: RuntimeResources): Promise<ExportResult> {
  const { exportFile } = platform
  const { loadStatus, sessionPages } = stores.history.getState()
  if (loadStatus !== 'loaded') {
    throw new Error(`History loadStatus is "${loadStatus}"; expected "loaded"`)
  }
  if (sessionPages.every((page) => page.length === 0)) return 'empty'

  const { apps } = stores.apps.getState()
  const date = formatISO(platform.getEpochMs(), { representation: 'date' })
  await exportFile.create(`micwarden-history-${date}.csv`)
  await exportFile.append(formatCsvHeader())
  for (const [index, page] of [...sessionPages].reverse().entries()) {
    await exportFile.append(formatCsvRows([...page].reverse(), apps))
    const exportProgress = (index + 1) / sessionPages.length
    stores.history.setState({ exportProgress })
  }
  await exportFile.share()
  return 'shared'
}

/** Exports the closed sessions, newest first. A call during an export joins that export. */
export function createHistoryExporter(
  resources: RuntimeResources,
  prepareHistory: () => Promise<void>
): () => Promise<ExportResult> {
  const { platform, stores } = resources
  let runningExport: Promise<ExportResult> | null = null

  async function exportHistory(): Promise<ExportResult> {
    stores.history.setState({ exportProgress: 0 })
    try {
      await prepareHistory()
      return await writeAndShare(resources)
    } catch (error) {
      platform.logError('History export failed', error)
      return 'failed'
    } finally {
      runningExport = null
      stores.history.setState({ exportProgress: null })
    }
  }

  return () => (runningExport ??= exportHistory())
}
