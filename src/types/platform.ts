import type { MicGuardBridge } from './bridge'
import type { Notifier } from './notification'

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>
  getMany(keys: string[]): Promise<Record<string, string | null>>
  /** Atomic. */
  setMany(entries: Record<string, string>): Promise<void>
  removeMany(keys: string[]): Promise<void>
}

/** The one export file, in the cache directory. */
export interface ExportFile {
  /** Replaces any earlier export with an empty file named `fileName`. */
  create(fileName: string): Promise<void>
  /** Appends `text` as UTF-8. */
  append(text: string): Promise<void>
  /** Opens the share sheet. Resolves also when the user cancels it. */
  share(): Promise<void>
  /** Resolves also when there is no file. */
  delete(): Promise<void>
}

export interface PushGateway {
  register(): Promise<void>
  onMessage(listener: (message: unknown) => void): void
}

export interface AppVisibility {
  isVisible(): boolean
  /** `listener` runs each time the app comes to the front. */
  onResume(listener: () => void): void
}

export interface LocalePreferences {
  /** ISO 639-1 codes, most preferred first. */
  languageCodes: string[]
  uses24HourClock: boolean
}

/** What the runtime needs from the phone. It works with no activity. */
export interface RuntimePlatform {
  bridge: MicGuardBridge
  storage: KeyValueStorage
  notifier: Notifier
  exportFile: ExportFile
  pushGateway: PushGateway
  appVisibility: AppVisibility
  getLocalePreferences(): LocalePreferences
  /** The wall clock, in milliseconds since the Unix epoch. */
  getEpochMs(): number
  /** Writes to the system log. */
  logError(message: string, error: unknown): void
}

export type HapticEffect = 'selection' | 'success' | 'warning'

/** What only the screens need from the phone. */
export interface ScreenPlatform {
  appVersion: string
  /** Takes and resolves to "HH:mm"; resolves to null when the user cancels. */
  pickTime(
    initialTime: string,
    uses24HourClock: boolean
  ): Promise<string | null>
  playHaptic(effect: HapticEffect): void
  hideSplashScreen(): Promise<void>
}
