import { z } from 'zod'
import { applyScan } from '@/features/apps/appRules'
import { installedAppSchema } from '@/types/app'
import { coalesceCalls } from '@/utils/coalesceCalls'
import type { ProcessInput } from './inputProcessor'
import type { RuntimeResources } from './runtimeResources'

/** One invalid entry fails the scan; dropping it would read as an uninstall and remove trust. */
const scanResultSchema = z.array(installedAppSchema)

/** The scan runs beside the task queue, so that it never delays an alert. */
export function createAppScanner(
  { platform, stores, taskQueue }: RuntimeResources,
  processInput: ProcessInput
): () => Promise<void> {
  const scanApps = coalesceCalls(async () => {
    stores.apps.setState({ scanStatus: 'scanning' })
    try {
      const installedApps = scanResultSchema.parse(
        await platform.bridge.listMicApps()
      )
      const isAppVisible = platform.appVisibility.isVisible()
      await processInput((state, { now }) =>
        applyScan(state, installedApps, { now, isAppVisible })
      )
      stores.apps.setState({ scanStatus: 'idle' })
    } catch (error) {
      platform.logError('App scan failed', error)
      stores.apps.setState({ scanStatus: 'failed' })
    }
  })
  return () => taskQueue.track(scanApps())
}
