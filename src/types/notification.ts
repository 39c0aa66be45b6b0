import { z } from 'zod'
import { ALLOWANCE_MINUTES } from './settings'

/** What a tap on a notification, or on one of its buttons, asks for. */
export const notificationActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['openStatus', 'openHistory', 'lock', 'unlock']),
  }),
  z.object({ type: z.literal('openSession'), sessionId: z.string() }),
  z.object({ type: z.enum(['openApp', 'trust']), packageName: z.string() }),
  z.object({ type: z.literal('allow'), minutes: z.literal(ALLOWANCE_MINUTES) }),
])
export type NotificationAction = z.infer<typeof notificationActionSchema>

/** Sound belongs to the channel: only `alerts` has one. */
export type NotificationChannelId = 'guard' | 'alerts' | 'silentAlerts'

export const GUARD_NOTIFICATION_ID = 'guard'

export interface NotificationButton {
  title: string
  action: NotificationAction
  /** The tap also brings the app to the front. */
  opensApp: boolean
}

/** Every text is plain text. A notification replaces the one with the same `id`. */
export interface LocalNotification {
  id: string
  channelId: NotificationChannelId
  title: string
  body: string
  /** A tap on the notification itself always opens the app. */
  pressAction: NotificationAction
  buttons: NotificationButton[]
}

export interface Notifier {
  displayNotification(notification: LocalNotification): Promise<void>
  cancelNotification(id: string): Promise<void>
  /** Cancels every notification except the guard notification. */
  cancelAlerts(): Promise<void>
  /** Resolves to whether notifications are allowed afterwards. */
  requestPermission(): Promise<boolean>
  /** `listener` receives an unvalidated `NotificationAction`; the process stays alive until it resolves. */
  onAction(listener: (action: unknown) => Promise<void>): void
}
