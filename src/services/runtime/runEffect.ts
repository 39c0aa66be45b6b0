import type { GuardState } from '@/features/guard/guardState'
import type { Effect } from '@/features/guard/transition'
import {
  createAlertNotification,
  createNewPermissionNotification,
  createSummaryNotification,
} from '../notifications/alertContent'
import type { DeviceSync } from './deviceSync'
import type { RuntimeResources } from './runtimeResources'

export interface EffectTargets extends RuntimeResources {
  deviceSync: DeviceSync
  requestAppScan: () => void
}

/** Hands `effect` to the part that performs it later in the input, so it cannot fail. */
export function runEffect(
  targets: EffectTargets,
  effect: Effect,
  state: GuardState
): void {
  const { stores, repository, outbox, deviceSync } = targets
  const { localizer } = stores.system.getState()
  switch (effect.type) {
    case 'storeSession':
      return repository.sessions.append(effect.session)
    case 'storeInterval':
      return repository.intervals.append(effect.interval)
    case 'postAlert':
      return outbox.post(
        createAlertNotification(effect.alert, state, localizer)
      )
    case 'cancelAlert':
      return outbox.cancel(effect.key)
    case 'postUnlockSummary':
      return outbox.post(createSummaryNotification(effect.summary, localizer))
    case 'postNewPermission':
      return outbox.post(createNewPermissionNotification(effect.app, localizer))
    case 'navigate':
      return stores.system.setState({ navigationRequest: effect.request })
    case 'startService':
      return deviceSync.requestServiceStart()
    case 'redisplayGuardNotification':
      return deviceSync.invalidateGuardNotification()
    case 'scanApps':
      return targets.requestAppScan()
  }
}
