import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { AppState } from 'react-native'
import { getLocales, uses24HourClock } from 'react-native-localize'
import type {
  AppVisibility,
  PushGateway,
  RuntimePlatform,
} from '@/types/platform'
import { createBridge } from './bridge'
import { createExportFile } from './exportFile'
import { createNotifier } from './notifier'

/** Renaming the database would orphan every user's data. */
const DATABASE_NAME = 'micwarden'

const appVisibility: AppVisibility = {
  isVisible: () => AppState.currentState === 'active',
  onResume(listener) {
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener()
    })
  },
}

/** Every alert is a local notification, and the app has no network access. */
const noOpPushGateway: PushGateway = {
  register: () => Promise.resolve(),
  onMessage: () => undefined,
}

function logError(message: string, error: unknown): void {
  console.error(message, error)
}

export function createRuntimePlatform(): RuntimePlatform {
  return {
    bridge: createBridge(),
    storage: createAsyncStorage(DATABASE_NAME),
    notifier: createNotifier(appVisibility, logError),
    exportFile: createExportFile(),
    pushGateway: noOpPushGateway,
    appVisibility,
    getLocalePreferences: () => ({
      languageCodes: getLocales().map((locale) => locale.languageCode),
      uses24HourClock: uses24HourClock(),
    }),
    getEpochMs: () => Date.now(),
    logError,
  }
}
