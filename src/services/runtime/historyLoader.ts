import { coalesceCalls } from '@/utils/coalesceCalls'
import { publishHistory } from './publish'
import type { RuntimeResources } from './runtimeResources'

/** Each page is its own task on the queue, so an alert waits for one page at most. */
export function createHistoryLoader(
  resources: RuntimeResources
): () => Promise<void> {
  const { platform, stores, repository, taskQueue } = resources

  async function readNextPages(): Promise<boolean> {
    const hasSessionPage = await repository.sessions.readNextPage()
    const hasIntervalPage = await repository.intervals.readNextPage()
    return hasSessionPage || hasIntervalPage
  }

  async function readAllPages(): Promise<void> {
    // Screens derive their rows at each publication; doubling the step keeps that work linear.
    let nextPublishCount = 1
    for (let count = 1; await taskQueue.enqueue(readNextPages); count++) {
      if (count < nextPublishCount) continue
      publishHistory(resources)
      nextPublishCount *= 2
    }
  }

  const loadHistory = coalesceCalls(async () => {
    if (stores.history.getState().loadStatus === 'loaded') return
    stores.history.setState({ loadStatus: 'loading' })
    const loadStatus = await readAllPages().then(
      () => 'loaded' as const,
      (error: unknown) => {
        platform.logError('History load failed', error)
        return 'failed' as const
      }
    )
    publishHistory(resources)
    stores.history.setState({ loadStatus })
  })
  return () => taskQueue.track(loadHistory())
}
