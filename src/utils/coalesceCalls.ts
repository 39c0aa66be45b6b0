/**
 * Wraps `task` so that its runs never overlap. All calls made during a run
 * share one further run. `task` must not reject.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> = Promise.resolve()
  let nextRun: Promise<void> | null = null
  return () => {
    nextRun ??= currentRun.then(() => {
      currentRun = task()
      nextRun = null
      return currentRun
    })
    return nextRun
  }
}
