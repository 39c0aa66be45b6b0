import type { InstalledApp } from '@/types/app'
import type { PermissionAnswer, SettingsPage } from '@/types/bridge'
import type { ServiceStartedEvent } from '@/types/nativeEvent'
import type { LocalePreferences } from '@/types/platform'
import type { InputDevice } from '@/types/session'

export interface PhoneApp extends InstalledApp {
  /** False for an app that the audit does not list, such as a calculator. */
  requestsMicrophone: boolean
}

export interface PhoneRecording {
  id: string
  packageName: string | null
  source: string
  inputDevice: InputDevice
  /** A privacy-sensitive or privileged recorder, which wins against the lock. */
  bypassesLock: boolean
}

/** What the owner or the manufacturer sets outside MicWarden. */
export interface PhoneSettings {
  /** False on stock Android; true stands for the DUMP grant. */
  reportsPackages: boolean
  hasMicrophonePermission: boolean
  areNotificationsEnabled: boolean
  hasUsageAccess: boolean
  canScheduleExactAlarms: boolean
  isBatteryOptimizationIgnored: boolean
  areUnusedAppRestrictionsEnabled: boolean
  /** The system-wide Microphone access toggle. */
  isSystemToggleOn: boolean
  /** False on a phone where our capture cannot be opened. */
  canCapture: boolean
  /** What the owner taps in a permission dialog. */
  permissionAnswer: Exclude<PermissionAnswer, 'blocked'>
  keyboardPackage: string | null
  manufacturer: string
  apiLevel: number
  locale: LocalePreferences
}

export const STOCK_PHONE_SETTINGS: PhoneSettings = {
  reportsPackages: false,
  hasMicrophonePermission: true,
  areNotificationsEnabled: true,
  hasUsageAccess: true,
  canScheduleExactAlarms: false,
  isBatteryOptimizationIgnored: false,
  areUnusedAppRestrictionsEnabled: true,
  isSystemToggleOn: true,
  canCapture: true,
  permissionAnswer: 'granted',
  keyboardPackage: null,
  manufacturer: 'Google',
  apiLevel: 36,
  locale: { languageCodes: ['en'], uses24HourClock: true },
}

/** The part of the phone that outlives MicWarden's process. */
export class PhoneState {
  readonly apps = new Map<string, PhoneApp>()
  recordings: PhoneRecording[] = []
  audioMode: 'normal' | 'ringing' | 'inCall' = 'normal'
  isScreenOn = true
  isKeyguardLocked = false
  /** The other app on screen. MicWarden can be visible beside it, as in split screen. */
  foregroundPackage: string | null = null
  readonly foregroundServicePackages = new Set<string>()
  isAppInFront = false
  /** Android stops showing the dialog after the second refusal. */
  microphoneRefusalCount = 0
  startFlags = { guardEnabled: false, startAtBoot: false }
  /** The `elapsedRealtimeMs` of the one alarm. */
  alarm: number | null = null
  readonly processExits: ServiceStartedEvent['processExits'] = []
  readonly openedSettingsPages: {
    page: SettingsPage
    packageName: string | null
  }[] = []

  constructor(public settings: PhoneSettings) {}

  isAppVisible(): boolean {
    return this.isAppInFront && this.isScreenOn && !this.isKeyguardLocked
  }

  getReportedForegroundPackage(): string | null {
    return this.isScreenOn && this.settings.hasUsageAccess
      ? this.foregroundPackage
      : null
  }
}
