import notifee, { AuthorizationStatus, type Event } from '@notifee/react-native'
import { GUARD_NOTIFICATION_ID, type Notifier } from '@/types/notification'
import type { AppVisibility, RuntimePlatform } from '@/types/platform'
import { withGuardRepost } from './guardRepost'
import NativeMicGuard from './NativeMicGuard'
import { toNotifeeNotification } from './notifeeNotification'
import { createPressRouter } from './notificationPresses'

/** The channels exist already: `Notifications.kt` creates them at process start. */
export function createNotifier(
  appVisibility: AppVisibility,
  logError: RuntimePlatform['logError']
): Notifier {
  function logPressError(error: unknown): void {
    logError('Could not deliver a notification press', error)
  }

  const poster = withGuardRepost(
    {
      async displayNotification(notification) {
        await notifee.displayNotification(toNotifeeNotification(notification))
      },
      cancelNotification: (id) => notifee.cancelDisplayedNotification(id),
    },
    (delayMs) => NativeMicGuard.waitForDelay(delayMs),
    logError
  )

  return {
    ...poster,

    async cancelAlerts() {
      const displayed = await notifee.getDisplayedNotifications()
      const alertIds = displayed.flatMap(({ id }) =>
        id === undefined || id === GUARD_NOTIFICATION_ID ? [] : [id]
      )
      await notifee.cancelDisplayedNotifications(alertIds)
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission()
      return authorizationStatus === AuthorizationStatus.AUTHORIZED
    },

    onAction(listener) {
      const router = createPressRouter(
        async () => (await notifee.getInitialNotification())?.pressAction,
        listener
      )
      // React Native never reports a rejected headless task as finished.
      async function handleEvent({ detail }: Event): Promise<void> {
        if (!detail.pressAction) return
        await router.handlePressEvent(detail.pressAction).catch(logPressError)
      }
      function deliverStoredPress(): void {
        router.deliverStoredPress().catch(logPressError)
      }

      notifee.onBackgroundEvent(handleEvent)
      notifee.onForegroundEvent((event) => void handleEvent(event))
      appVisibility.onResume(deliverStoredPress)
      deliverStoredPress()
    },
  }
}
