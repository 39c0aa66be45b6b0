import {
  GUARD_NOTIFICATION_ID,
  type LocalNotification,
  type Notifier,
} from '@/types/notification'
import type { RuntimePlatform } from '@/types/platform'

export type NotificationPoster = Pick<
  Notifier,
  'displayNotification' | 'cancelNotification'
>

const RATE_WINDOW_MS = 1000

/**
 * Android drops updates, with no error, from an app that posts many in a second,
 * which could leave "Locked" on display after the lock is lost. A guard update
 * that follows another post within `RATE_WINDOW_MS` is therefore posted again
 * once that long has passed with no post. No post is ever delayed.
 */
export function withGuardRepost(
  poster: NotificationPoster,
  waitForDelay: (delayMs: number) => Promise<void>,
  logError: RuntimePlatform['logError']
): NotificationPoster {
  let recentPostCount = 0
  let guardToRepost: LocalNotification | null = null
  let activeRepost = Promise.resolve()

  function logRepostError(error: unknown): void {
    logError('Could not repost the guard notification', error)
  }

  function expirePost(): void {
    recentPostCount -= 1
    if (recentPostCount === 0 && guardToRepost) {
      activeRepost = displayNotification(guardToRepost).catch(logRepostError)
    }
  }

  function displayNotification(notification: LocalNotification): Promise<void> {
    if (notification.id === GUARD_NOTIFICATION_ID) {
      guardToRepost = recentPostCount > 0 ? notification : null
    }
    recentPostCount += 1
    void waitForDelay(RATE_WINDOW_MS).catch(logRepostError).then(expirePost)
    return poster.displayNotification(notification)
  }

  async function cancelNotification(id: string): Promise<void> {
    if (id === GUARD_NOTIFICATION_ID) {
      guardToRepost = null
      // notifee runs its calls in parallel, so the repost could land after the cancellation.
      await activeRepost
    }
    await poster.cancelNotification(id)
  }

  return { displayNotification, cancelNotification }
}
