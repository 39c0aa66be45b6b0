import { createLocalizer } from '@/i18n/createLocalizer'
import type { RuntimePlatform } from '@/types/platform'
import { createTaskQueue, type TaskQueue } from '@/utils/taskQueue'
import {
  createNotificationOutbox,
  type NotificationOutbox,
} from '../notifications/notificationOutbox'
import {
  createGuardRepository,
  type GuardRepository,
} from '../storage/guardRepository'
import { createStores, type RuntimeStores } from '../stores'

/** What the parts of one runtime share. */
export interface RuntimeResources {
  platform: RuntimePlatform
  stores: RuntimeStores
  repository: GuardRepository
  outbox: NotificationOutbox
  /** Serializes inputs and every call to `repository`. */
  taskQueue: TaskQueue
}

export function createRuntimeResources(
  platform: RuntimePlatform
): RuntimeResources {
  return {
    platform,
    stores: createStores(createLocalizer(platform.getLocalePreferences())),
    repository: createGuardRepository(platform.storage),
    outbox: createNotificationOutbox(platform.notifier),
    taskQueue: createTaskQueue(),
  }
}
