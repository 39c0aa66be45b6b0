import type {
  AndroidStyle,
  AndroidVisibility,
  Notification,
  NotificationPressAction,
} from '@notifee/react-native'
import {
  GUARD_NOTIFICATION_ID,
  type LocalNotification,
  type NotificationAction,
} from '@/types/notification'

// Importing these enums as values would load notifee's native module.
const PRIVATE_VISIBILITY: AndroidVisibility.PRIVATE = 0
const BIG_TEXT_STYLE: AndroidStyle.BIGTEXT = 1

const BRAND_COLOR = '#3647D1'

export function toNotifeeNotification(
  notification: LocalNotification
): Notification {
  const isGuardNotification = notification.id === GUARD_NOTIFICATION_ID
  const body = escapeHtml(notification.body)
  return {
    id: notification.id,
    title: escapeHtml(notification.title),
    body,
    android: {
      channelId: notification.channelId,
      smallIcon: 'ic_shield',
      color: BRAND_COLOR,
      visibility: PRIVATE_VISIBILITY,
      ongoing: isGuardNotification,
      onlyAlertOnce: isGuardNotification,
      autoCancel: !isGuardNotification,
      showTimestamp: !isGuardNotification,
      // notifee rejects this style with an empty text.
      ...(body !== '' && { style: { type: BIG_TEXT_STYLE, text: body } }),
      pressAction: toPressAction(notification.pressAction, true),
      actions: notification.buttons.map((button) => ({
        title: escapeHtml(button.title),
        pressAction: toPressAction(button.action, button.opensApp),
      })),
    },
  }
}

/** The id carries the action, so that a press needs no state from the process that displayed it. */
function toPressAction(
  action: NotificationAction,
  opensApp: boolean
): NotificationPressAction {
  const id = JSON.stringify(action)
  return opensApp ? { id, launchActivity: 'default' } : { id }
}

/** notifee parses the title, the body and each button title as HTML. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>')
}
