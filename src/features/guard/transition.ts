import type { AppEntry } from '@/types/app'
import type { UnlockSummary } from '@/types/guardRecords'
import type { ClosedInterval } from '@/types/monitoring'
import type { NavigationRequest } from '@/types/routes'
import type { ClosedSession } from '@/types/session'
import type { Alert } from '../alerts/alertDebounce'
import type { GuardState } from './guardState'

/** Work that a rule leaves to the runtime. */
export type Effect =
  | { type: 'storeSession'; session: ClosedSession }
  | { type: 'storeInterval'; interval: ClosedInterval }
  | { type: 'postAlert'; alert: Alert }
  | { type: 'cancelAlert'; key: string }
  | { type: 'postUnlockSummary'; summary: UnlockSummary }
  | { type: 'postNewPermission'; app: AppEntry }
  | { type: 'navigate'; request: NavigationRequest }
  | { type: 'startService' | 'redisplayGuardNotification' | 'scanApps' }

export interface Transition {
  state: GuardState
  effects?: readonly Effect[]
}

export type Rule = (state: GuardState) => Transition

/** Applies `rules` in order and collects their effects. */
export function applyRules(
  initialState: GuardState,
  rules: readonly Rule[]
): Transition {
  let state = initialState
  const effects: Effect[] = []
  for (const rule of rules) {
    const transition = rule(state)
    state = transition.state
    effects.push(...(transition.effects ?? []))
  }
  return { state, effects }
}
