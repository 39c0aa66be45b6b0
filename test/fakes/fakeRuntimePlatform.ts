import type { Notifier } from '@/types/notification'
import type { RuntimePlatform } from '@/types/platform'
import type { AppProcess } from './appProcess'
import { createFakeBridge } from './fakeBridge'
import type { SimulatedPhone } from './simulatedPhone'

function createFakeNotifier(
  { state, drawer }: SimulatedPhone,
  process: AppProcess
): Notifier {
  const { intercept } = process
  return {
    displayNotification: intercept('displayNotification', (notification) => {
      if (state.settings.areNotificationsEnabled) drawer.display(notification)
    }),
    cancelNotification: intercept('cancelNotification', (id) =>
      drawer.cancel(id)
    ),
    cancelAlerts: intercept('cancelNotification', () => drawer.cancelAlerts()),
    requestPermission: intercept('requestNotificationPermission', () => {
      const { settings } = state
      settings.areNotificationsEnabled ||=
        settings.permissionAnswer === 'granted'
      return settings.areNotificationsEnabled
    }),
    onAction(listener) {
      process.actionListener = listener
    },
  }
}

/** The phone as one process sees it. */
export function createFakeRuntimePlatform(
  phone: SimulatedPhone,
  process: AppProcess
): RuntimePlatform {
  const { state, storage, exportFile, clock } = phone
  const { intercept } = process
  return {
    bridge: createFakeBridge(phone, process),
    notifier: createFakeNotifier(phone, process),
    storage: {
      getAllKeys: intercept('storageRead', () => storage.getAllKeys()),
      getMany: intercept('storageRead', (keys) => storage.getMany(keys)),
      setMany: intercept('storageWrite', (entries) => storage.setMany(entries)),
      removeMany: intercept('storageWrite', (keys) => storage.removeMany(keys)),
    },
    exportFile: {
      create: intercept('exportWrite', (name) => exportFile.create(name)),
      append: intercept('exportWrite', (text) => exportFile.append(text)),
      share: intercept('exportShare', () => exportFile.share()),
      delete: intercept('exportDelete', () => exportFile.delete()),
    },
    pushGateway: phone.pushGateway,
    appVisibility: {
      isVisible: () => state.isAppVisible(),
      onResume(listener) {
        process.resumeListener = listener
      },
    },
    getLocalePreferences: () => state.settings.locale,
    getEpochMs: () => clock.getMoment().epochMs,
    logError: (message, error) => phone.loggedErrors.push({ message, error }),
  }
}
