import type { Fault } from '../stores'
import type { RuntimeResources } from './runtimeResources'

export function setFault(
  { stores }: RuntimeResources,
  fault: Fault,
  isPresent: boolean
): void {
  const { faults } = stores.guard.getState()
  if (faults.includes(fault) === isPresent) return
  stores.guard.setState({
    faults: isPresent
      ? [...faults, fault]
      : faults.filter((other) => other !== fault),
  })
}

/** Sets `fault` when `task` fails and clears it when `task` succeeds. Resolves to undefined after a failure. */
export async function runReportingFault<Result>(
  resources: RuntimeResources,
  fault: Fault,
  task: () => Promise<Result>
): Promise<Result | undefined> {
  try {
    const result = await task()
    setFault(resources, fault, false)
    return result
  } catch (error) {
    resources.platform.logError(`Task failed with fault "${fault}"`, error)
    setFault(resources, fault, true)
    return undefined
  }
}

/** For work whose failure does not affect the user, because it is repeated later. */
export async function runLoggingFailure(
  { platform }: RuntimeResources,
  description: string,
  task: () => Promise<void>
): Promise<void> {
  try {
    await task()
  } catch (error) {
    platform.logError(`${description} failed`, error)
  }
}
