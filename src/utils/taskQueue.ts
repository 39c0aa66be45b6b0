export interface TaskQueue {
  /** Runs `task` after every task enqueued before it has settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>
  /** Makes `waitUntilIdle` wait for `work`, which runs beside the queue. */
  track<Result>(work: Promise<Result>): Promise<Result>
  waitUntilIdle(): Promise<void>
}

export function createTaskQueue(): TaskQueue {
  const unsettledWork = new Set<Promise<unknown>>()
  let lastTask: Promise<unknown> = Promise.resolve()

  function track<Result>(work: Promise<Result>): Promise<Result> {
    const untrack = (): boolean => unsettledWork.delete(settlement)
    const settlement = work.then(untrack, untrack)
    unsettledWork.add(settlement)
    return work
  }

  return {
    track,
    enqueue(task) {
      const result = lastTask.then(task, task)
      lastTask = result
      return track(result)
    },
    async waitUntilIdle() {
      while (unsettledWork.size > 0) await Promise.all(unsettledWork)
    },
  }
}
