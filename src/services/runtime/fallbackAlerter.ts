import { applyEvent } from '@/features/guard/applyEvent'
import { INITIAL_GUARD_STATE } from '@/features/guard/guardState'
import type { Effect } from '@/features/guard/transition'
import { createAlertNotification } from '../notifications/alertContent'
import { readEventBatch } from './eventReader'
import type { RuntimeResources } from './runtimeResources'

/**
 * Alerts with default settings while the stored state cannot be read. It stores
 * and acknowledges nothing, so the same events are processed again after a load.
 */
export interface FallbackAlerter {
  postAlerts(): Promise<void>
  /** Whether `effect`, from the event with this `sequence`, repeats an alert from `postAlerts`. */
  hasPosted(effect: Effect, queueId: string, sequence: number): boolean
}

export function createFallbackAlerter({
  platform,
  stores,
  outbox,
}: RuntimeResources): FallbackAlerter {
  let state = {
    ...INITIAL_GUARD_STATE,
    settings: { ...INITIAL_GUARD_STATE.settings, guardEnabled: true },
  }

  async function postAlerts(): Promise<void> {
    const { localizer } = stores.system.getState()
    let hasMore = true
    while (hasMore) {
      const batch = await readEventBatch(platform, state.queueCursor)
      for (const { event } of batch.events) {
        const transition = applyEvent(state, event, batch.status)
        state = transition.state
        for (const effect of transition.effects ?? []) {
          if (effect.type !== 'postAlert') continue
          outbox.post(createAlertNotification(effect.alert, state, localizer))
        }
      }
      state = { ...state, queueCursor: batch.cursor }
      hasMore = batch.hasMore
    }
    await outbox.flush()
  }

  return {
    postAlerts,
    // Without the stored lock, `postAlerts` cannot know that a lock lost.
    hasPosted: (effect, queueId, sequence) =>
      effect.type === 'postAlert' &&
      effect.alert.kind !== 'notBlocked' &&
      queueId === state.queueCursor.queueId &&
      sequence <= state.queueCursor.lastSequence,
  }
}
