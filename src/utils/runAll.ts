/** Runs every task in order, also after one has failed, then rejects with the first error. */
export async function runAll(
  tasks: readonly (() => Promise<void>)[]
): Promise<void> {
  const errors: unknown[] = []
  for (const task of tasks) {
    try {
      await task()
    } catch (error) {
      errors.push(error)
    }
  }
  if (errors.length > 0) throw errors[0]
}
