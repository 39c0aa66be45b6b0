import { getNextTimeRuleDeadline } from '@/features/guard/evaluateTime'
import { getEffectiveLock, type GuardState } from '@/features/guard/guardState'
import type { GuardStatus } from '@/types/bridge'
import { GUARD_NOTIFICATION_ID } from '@/types/notification'
import type { Settings } from '@/types/settings'
import { runAll } from '@/utils/runAll'
import { createGuardNotification } from '../notifications/guardContent'
import { runReportingFault } from './faults'
import type { RuntimeResources } from './runtimeResources'

/** Makes the service, the lock, the alarm and the guard notification match the state. */
export interface DeviceSync {
  /** The next `synchronize` calls `startGuard`, if Guard is on. */
  requestServiceStart(): void
  /** Kotlin has replaced the guard notification with its minimal one. */
  invalidateGuardNotification(): void
  /** Resolves to `status`, with `failed` when the lock could not be requested. */
  synchronize(
    state: GuardState,
    status: GuardStatus,
    purgeDeadline: number
  ): Promise<GuardStatus>
}

export function createDeviceSync(resources: RuntimeResources): DeviceSync {
  const { platform, stores, outbox } = resources
  const { bridge } = platform
  let isServiceStartPending = false
  /** The settings whose start flags Kotlin has. */
  let copiedSettings: Settings | null = null
  /** The guard notification's content as JSON; undefined when it is not known. */
  let postedContent: string | undefined

  async function synchronizeService(
    isGuardEnabled: boolean,
    status: GuardStatus
  ): Promise<void> {
    if (isGuardEnabled && isServiceStartPending) await bridge.startGuard()
    if (!isGuardEnabled && status.isServiceRunning) await bridge.stopGuard()
    isServiceStartPending = false
  }

  async function copyStartFlags(settings: Settings): Promise<void> {
    if (settings === copiedSettings) return
    await bridge.setStartFlags(settings.guardEnabled, settings.startAtBoot)
    copiedSettings = settings
  }

  function postGuardNotification(state: GuardState, status: GuardStatus): void {
    const { localizer } = stores.system.getState()
    const notification = createGuardNotification(state, status, localizer)
    const content = JSON.stringify(notification)
    if (content === postedContent) return
    postedContent = content
    if (notification) outbox.post(notification)
    else outbox.cancel(GUARD_NOTIFICATION_ID)
  }

  return {
    requestServiceStart() {
      isServiceStartPending = true
    },
    invalidateGuardNotification() {
      postedContent = undefined
    },
    async synchronize(state, status, purgeDeadline) {
      const deadline = Math.min(
        getNextTimeRuleDeadline(state, status.now),
        purgeDeadline
      )
      let isLockRequestSent = false
      await runReportingFault(resources, 'guardControl', () =>
        runAll([
          async () => {
            await bridge.setLock(getEffectiveLock(state).mode === 'locked')
            isLockRequestSent = true
          },
          () => synchronizeService(state.settings.guardEnabled, status),
          () => bridge.setDeadline(deadline),
          () => copyStartFlags(state.settings),
        ])
      )
      const resultingStatus: GuardStatus =
        !isLockRequestSent && status.captureStatus === 'released'
          ? { ...status, captureStatus: 'failed' }
          : status
      postGuardNotification(state, resultingStatus)
      return resultingStatus
    },
  }
}
