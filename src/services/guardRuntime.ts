import type { RuntimePlatform } from '@/types/platform'
import type { Moment } from '@/types/time'
import { coalesceCalls } from '@/utils/coalesceCalls'
import { createHistoryCommands } from './commands/historyCommands'
import { createLockCommands } from './commands/lockCommands'
import { createSettingsCommands } from './commands/settingsCommands'
import { createSystemCommands } from './commands/systemCommands'
import { handleNotificationAction } from './notifications/handleAction'
import { createAppScanner } from './runtime/appScanner'
import { createDeviceSync } from './runtime/deviceSync'
import { runLoggingFailure } from './runtime/faults'
import { createInputProcessor } from './runtime/inputProcessor'
import {
  createRuntimeResources,
  type RuntimeResources,
} from './runtime/runtimeResources'
import type { GuardRuntime } from './runtimeTypes'

/** Every wall clock change is followed by an input, which renews `guardStatus.now`. */
function extrapolateMoment({ platform, stores }: RuntimeResources): Moment {
  const epochMs = platform.getEpochMs()
  const reported = stores.guard.getState().guardStatus?.now
  if (!reported) return { epochMs, elapsedRealtimeMs: 0, bootCount: 0 }
  const elapsedRealtimeMs =
    reported.elapsedRealtimeMs + epochMs - reported.epochMs
  return { ...reported, epochMs, elapsedRealtimeMs }
}

function createGuardRuntime(resources: RuntimeResources): GuardRuntime {
  const { stores, taskQueue } = resources
  const deviceSync = createDeviceSync(resources)
  const processInput = createInputProcessor({
    ...resources,
    deviceSync,
    requestAppScan: () => void scanApps(),
  })
  const scanApps = createAppScanner(resources, processInput)
  const context = { ...resources, processInput, scanApps }
  const drainQueue = coalesceCalls(() =>
    runLoggingFailure(resources, 'Queue drain', processInput)
  )

  return {
    stores,
    commands: {
      ...createLockCommands(context),
      ...createSettingsCommands(context),
      ...createHistoryCommands(context),
      ...createSystemCommands(context, deviceSync),
    },
    getMoment: () => extrapolateMoment(resources),
    async drainEvents() {
      await taskQueue.track(drainQueue())
      await taskQueue.waitUntilIdle()
    },
    waitUntilIdle: () => taskQueue.waitUntilIdle(),
  }
}

/** Creates the one runtime of this process and subscribes it to its inputs. It needs no activity. */
export function startGuardRuntime(platform: RuntimePlatform): GuardRuntime {
  const resources = createRuntimeResources(platform)
  const runtime = createGuardRuntime(resources)
  const { bridge, notifier, appVisibility, exportFile, pushGateway } = platform
  const runBeside = (
    description: string,
    task: () => Promise<void>
  ): Promise<void> =>
    resources.taskQueue.track(runLoggingFailure(resources, description, task))

  bridge.onEventsQueued(() => void runtime.drainEvents())
  appVisibility.onResume(() => void runtime.commands.refresh())
  notifier.onAction((action) =>
    runBeside('Notification action', () =>
      handleNotificationAction(runtime, action)
    )
  )

  void runtime.drainEvents()
  if (appVisibility.isVisible()) void runtime.commands.refresh()
  void runBeside('Export file deletion', () => exportFile.delete())
  void runBeside('Push registration', () => pushGateway.register())
  return runtime
}
