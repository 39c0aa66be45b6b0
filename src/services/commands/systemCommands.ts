import { foregroundReportSchema, systemStatusSchema } from '@/types/bridge'
import type { DeviceSync } from '../runtime/deviceSync'
import {
  runLoggingFailure,
  runReportingFault,
  setFault,
} from '../runtime/faults'
import type { GuardCommands } from '../runtimeTypes'
import { runCommand, type CommandContext } from './commandContext'

type SystemCommands = Pick<
  GuardCommands,
  | 'refresh'
  | 'scanApps'
  | 'requestNotificationPermission'
  | 'openSettings'
  | 'clearNavigationRequest'
>

export function createSystemCommands(
  context: CommandContext,
  deviceSync: DeviceSync
): SystemCommands {
  const { platform, stores, processInput, scanApps } = context
  const { bridge, notifier } = platform

  async function readSystemStatus(): Promise<void> {
    const status = systemStatusSchema.parse(await bridge.getSystemStatus())
    const { hasUsageAccess } = foregroundReportSchema.parse(
      await bridge.getForeground()
    )
    stores.system.setState({ systemStatus: { ...status, hasUsageAccess } })
  }

  /** Each step reports its own failure. */
  async function refresh(): Promise<void> {
    setFault(context, 'command', false)
    deviceSync.requestServiceStart()
    // The user may have allowed notifications, or swiped this one away.
    deviceSync.invalidateGuardNotification()
    await runLoggingFailure(context, 'Refresh', processInput)
    await runReportingFault(context, 'systemStatus', readSystemStatus)
    await scanApps()
  }

  async function requestNotificationPermission(): Promise<boolean> {
    const isAllowed = await notifier.requestPermission()
    await refresh()
    return isAllowed
  }

  return {
    refresh: () => context.taskQueue.track(refresh()),
    scanApps,
    requestNotificationPermission: async () =>
      (await runCommand(context, requestNotificationPermission)) ?? false,
    openSettings: (page, packageName) =>
      runCommand(context, () => bridge.openSettings(page, packageName ?? null)),
    clearNavigationRequest: () =>
      stores.system.setState({ navigationRequest: null }),
  }
}
