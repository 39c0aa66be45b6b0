import { applyEvent } from '@/features/guard/applyEvent'
import { evaluateTime } from '@/features/guard/evaluateTime'
import {
  INITIAL_GUARD_STATE,
  type GuardState,
} from '@/features/guard/guardState'
import { clearRefusalIfGranted } from '@/features/lock/microphonePermission'
import type { Transition } from '@/features/guard/transition'
import type { GuardStatus } from '@/types/bridge'
import type { QueueCursor } from '@/types/guardRecords'
import type { Settings } from '@/types/settings'
import type { Moment } from '@/types/time'
import { DAY_MS } from '@/utils/time'
import { NewerFormatError } from '../storage/recordCodec'
import { readEventBatch } from './eventReader'
import { createFallbackAlerter } from './fallbackAlerter'
import { runLoggingFailure, runReportingFault, setFault } from './faults'
import { publishHistory, publishLocalizer, publishState } from './publish'
import { purgeExpiredRecords } from './retentionPurge'
import { runEffect, type EffectTargets } from './runEffect'

export type StateChange = (
  state: GuardState,
  status: GuardStatus
) => Transition | Promise<Transition>

/**
 * Drains the queue, applies `change`, performs the effects, commits and
 * acknowledges. Rejects only when `change` did not apply.
 */
export type ProcessInput = (change?: StateChange) => Promise<void>

export function createInputProcessor(targets: EffectTargets): ProcessInput {
  const { platform, stores, repository, outbox, deviceSync } = targets
  const fallbackAlerter = createFallbackAlerter(targets)
  /** Authoritative once loaded: a failed write never undoes it. */
  let state = INITIAL_GUARD_STATE
  let isLoaded = false
  let acknowledgedCursor: QueueCursor | null = null
  /** On the monotonic clock, so that a wall clock change triggers no purge. */
  let purgeDeadline = -Infinity
  /** The settings of the last purge; null while a purge is due. */
  let purgedSettings: Settings | null = null

  async function loadState(): Promise<void> {
    try {
      state = await repository.loadState()
      isLoaded = true
    } catch (error) {
      const isNewerFormat = error instanceof NewerFormatError
      stores.guard.setState({
        loadStatus: isNewerFormat ? 'newerFormat' : 'failed',
      })
      await runLoggingFailure(targets, 'Alerting without state', () =>
        fallbackAlerter.postAlerts()
      )
      throw error
    }
  }

  async function flushNotifications(): Promise<void> {
    if (!outbox.hasPendingCalls()) return
    await runReportingFault(targets, 'notification', () => outbox.flush())
  }

  async function commitAndAcknowledge(): Promise<void> {
    const { queueCursor } = state
    const isCommitted = await runReportingFault(targets, 'storageWrite', () =>
      repository.commit(state).then(() => true)
    )
    if (!isCommitted || queueCursor === acknowledgedCursor) return
    await runLoggingFailure(targets, 'acknowledgeEvents', async () => {
      const { queueId, lastSequence } = queueCursor
      await platform.bridge.acknowledgeEvents(queueId, lastSequence)
      acknowledgedCursor = queueCursor
    })
  }

  async function drainQueue(): Promise<GuardStatus> {
    for (;;) {
      const batch = await readEventBatch(platform, state.queueCursor)
      const { events, cursor, hasMore, status } = batch
      for (const { sequence, event } of events) {
        const transition = applyEvent(state, event, status)
        state = transition.state
        for (const effect of transition.effects ?? []) {
          if (fallbackAlerter.hasPosted(effect, cursor.queueId, sequence)) {
            continue
          }
          runEffect(targets, effect, state)
        }
      }
      state = { ...state, queueCursor: cursor }
      if (!hasMore) return status
      await flushNotifications()
      await commitAndAcknowledge()
    }
  }

  async function applyChange(
    change: StateChange,
    status: GuardStatus
  ): Promise<void> {
    const transition = await change(state, status)
    state = evaluateTime(transition.state, status.now)
    for (const effect of transition.effects ?? []) {
      runEffect(targets, effect, state)
    }
  }

  function scheduleDailyWork(now: Moment): void {
    if (now.elapsedRealtimeMs < purgeDeadline) return
    purgeDeadline = now.elapsedRealtimeMs + DAY_MS
    purgedSettings = null
    // A visible app has scanned on resume.
    if (!platform.appVisibility.isVisible()) targets.requestAppScan()
  }

  async function purgeIfDue(now: Moment): Promise<void> {
    if (purgedSettings === state.settings) return
    await runLoggingFailure(targets, 'Retention purge', async () => {
      state = await purgeExpiredRecords(repository, state, now)
      purgedSettings = state.settings
    })
  }

  /** Effects precede the commit, so a failed write never stops an alert or a lock. */
  async function finishInput(reportedStatus: GuardStatus): Promise<void> {
    await flushNotifications()
    scheduleDailyWork(reportedStatus.now)
    const status = await deviceSync.synchronize(
      state,
      reportedStatus,
      purgeDeadline
    )
    await flushNotifications()
    await purgeIfDue(status.now)
    await commitAndAcknowledge()
    // In this order, a session that closes is always in one of the stores.
    publishHistory(targets)
    publishState(targets, state, status)
  }

  function reportUnreadableQueue(error: unknown): never {
    setFault(targets, 'guardControl', true)
    if (stores.guard.getState().loadStatus !== 'ready') {
      stores.guard.setState({ loadStatus: 'failed' })
    }
    throw error
  }

  return (change) =>
    targets.taskQueue.enqueue(async () => {
      publishLocalizer(targets)
      if (!isLoaded) await loadState()
      const status = await drainQueue().catch(reportUnreadableQueue)
      state = clearRefusalIfGranted(evaluateTime(state, status.now), status)
      try {
        if (change) await applyChange(change, status)
      } finally {
        await finishInput(status)
      }
    })
}
