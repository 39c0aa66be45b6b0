import { foregroundReportSchema, systemStatusSchema } from '@/types/bridge'
import { runAll } from '@/utils/runAll'
import type { DeviceSync } from '../runtime/deviceSync'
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

  function refresh(): Promise<void> {
    deviceSync.requestServiceStart()
    // The user may have allowed notifications, or swiped this one away.
    deviceSync.invalidateGuardNotification()
    return runAll([processInput, readSystemStatus, scanApps])
  }

  async function requestNotificationPermission(): Promise<boolean> {
    const isAllowed = await notifier.requestPermission()
    await refresh()
    return isAllowed
  }

  return {
    refresh: () => context.taskQueue.track(runCommand(context, refresh)),
    scanApps,
    requestNotificationPermission: async () =>
      (await runCommand(context, requestNotificationPermission)) ?? false,
    openSettings: (page, packageName) =>
      runCommand(context, () => bridge.openSettings(page, packageName ?? null)),
    clearNavigationRequest: () =>
      stores.system.setState({ navigationRequest: null }),
  }
}
