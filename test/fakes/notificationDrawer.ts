import {
  GUARD_NOTIFICATION_ID,
  type LocalNotification,
} from '@/types/notification'

export class NotificationDrawer {
  readonly visibleNotifications = new Map<string, LocalNotification>()
  /** Every display of a notification other than the guard notification, oldest first. */
  readonly displayedAlerts: LocalNotification[] = []

  display(notification: LocalNotification): void {
    this.visibleNotifications.set(notification.id, notification)
    if (notification.id !== GUARD_NOTIFICATION_ID) {
      this.displayedAlerts.push(notification)
    }
  }

  cancel(id: string): void {
    this.visibleNotifications.delete(id)
  }

  cancelAlerts(): void {
    for (const id of [...this.visibleNotifications.keys()]) {
      if (id !== GUARD_NOTIFICATION_ID) this.cancel(id)
    }
  }
}
