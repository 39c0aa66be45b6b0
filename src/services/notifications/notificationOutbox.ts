import {
  GUARD_NOTIFICATION_ID,
  type LocalNotification,
  type Notifier,
} from '@/types/notification'
import { runAll } from '@/utils/runAll'

/** Holds notification calls until they succeed, one per notification id. */
export interface NotificationOutbox {
  post(notification: LocalNotification): void
  cancel(id: string): void
  /** Cancels every posted and pending alert. */
  cancelAlerts(): void
  hasPendingCalls(): boolean
  /** Tries every pending call, then rejects when any failed; those stay pending. */
  flush(): Promise<void>
}

const ALL_ALERTS_ID = '*'

export function createNotificationOutbox(
  notifier: Notifier
): NotificationOutbox {
  /** Null stands for a cancellation. */
  const pendingCalls = new Map<string, LocalNotification | null>()

  function send(
    id: string,
    notification: LocalNotification | null
  ): Promise<void> {
    if (notification) return notifier.displayNotification(notification)
    return id === ALL_ALERTS_ID
      ? notifier.cancelAlerts()
      : notifier.cancelNotification(id)
  }

  return {
    post(notification) {
      // A silent repeat must not take the sound from an alert that is still pending.
      const isSoundPending =
        pendingCalls.get(notification.id)?.channelId === 'alerts'
      pendingCalls.set(
        notification.id,
        isSoundPending ? { ...notification, channelId: 'alerts' } : notification
      )
    },
    cancel(id) {
      pendingCalls.set(id, null)
    },
    cancelAlerts() {
      for (const id of [...pendingCalls.keys()]) {
        if (id !== GUARD_NOTIFICATION_ID) pendingCalls.delete(id)
      }
      pendingCalls.set(ALL_ALERTS_ID, null)
    },
    hasPendingCalls: () => pendingCalls.size > 0,
    flush: () =>
      runAll(
        [...pendingCalls].map(([id, notification]) => async () => {
          await send(id, notification)
          pendingCalls.delete(id)
        })
      ),
  }
}
