import type { ProcessInput, StateChange } from '../runtime/inputProcessor'
import { runReportingFault } from '../runtime/faults'
import type { RuntimeResources } from '../runtime/runtimeResources'

export interface CommandContext extends RuntimeResources {
  processInput: ProcessInput
  scanApps: () => Promise<void>
}

/** Reports a failure as the `command` fault and resolves to undefined. */
export function runCommand<Result>(
  context: CommandContext,
  task: () => Promise<Result>
): Promise<Result | undefined> {
  return runReportingFault(context, 'command', task)
}

export function runStateCommand(
  context: CommandContext,
  change: StateChange
): Promise<void> {
  return runCommand(context, () => context.processInput(change))
}

/** For a change that weakens the protection. Android 10 and 11 deliver notification actions from the lock screen. */
export function requireUnlockedDevice(change: StateChange): StateChange {
  return (state, status) =>
    status.isDeviceLocked ? { state } : change(state, status)
}
