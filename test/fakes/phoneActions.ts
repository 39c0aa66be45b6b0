import type { NotificationAction } from '@/types/notification'
import type { InputDevice } from '@/types/session'
import type { PhoneApp, PhoneSettings } from './phoneState'
import type { SimulatedPhone } from './simulatedPhone'

export type AppOptions = Pick<PhoneApp, 'packageName'> & Partial<PhoneApp>

export interface RecordingOptions {
  packageName?: string
  source?: string
  bypassesLock?: boolean
  inputDevice?: InputDevice
  /** Records from a foreground service instead of coming on screen. */
  isInBackground?: boolean
}

/** What the owner, other apps and Android do to the phone. Each action returns before the app has reacted. */
export function createPhoneActions(phone: SimulatedPhone) {
  const { state, clock, drawer } = phone
  let recordingCount = 0
  let installCount = 0

  const reportSnapshot = (): void => phone.process?.service.reportSnapshot()

  function resumeIfVisible(): void {
    if (!state.isAppVisible()) return
    if (phone.process) phone.process.resumeListener?.()
    else phone.getOrStartProcess()
  }

  function openApp(): void {
    unlockDevice()
    state.isAppInFront = true
    resumeIfVisible()
  }

  function unlockDevice(): void {
    state.isScreenOn = true
    if (!state.isKeyguardLocked) return
    state.isKeyguardLocked = false
    phone.process?.service.receiveBroadcast('deviceUnlocked')
  }

  function setAudioMode(audioMode: typeof state.audioMode): void {
    state.audioMode = audioMode
    reportSnapshot()
    phone.process?.service.receiveBroadcast('statusChanged')
  }

  function reportPackageChange(removedPackage: string | null): void {
    if (phone.process) {
      phone.enqueueEvent({ type: 'packagesChanged', removedPackage })
    }
  }

  function discardAlarmAndNotifications(): void {
    state.alarm = null
    drawer.visibleNotifications.clear()
  }

  function runBootReceiver(startsService: boolean): void {
    if (startsService) phone.getOrStartProcess().service.start()
    phone.enqueueEvent({ type: 'deadline' })
  }

  return {
    openApp,
    leaveApp(): void {
      state.isAppInFront = false
    },

    startRecording(options: RecordingOptions = {}): string {
      const { packageName = null, isInBackground = !state.isScreenOn } = options
      if (packageName !== null && isInBackground) {
        state.foregroundServicePackages.add(packageName)
      } else if (packageName !== null) {
        state.foregroundPackage = packageName
      }
      const id = `rec-${++recordingCount}`
      state.recordings.push({
        id,
        packageName,
        source: options.source ?? 'mic',
        inputDevice: options.inputDevice ?? 'built_in',
        bypassesLock: options.bypassesLock ?? false,
      })
      reportSnapshot()
      return id
    },
    stopRecording(sessionKey: string): void {
      const recording = state.recordings.find(({ id }) => id === sessionKey)
      state.recordings = state.recordings.filter((other) => other !== recording)
      state.foregroundServicePackages.delete(recording?.packageName ?? '')
      reportSnapshot()
    },
    bringAppOnScreen(packageName: string | null): void {
      state.foregroundPackage = packageName
    },
    startForegroundService(packageName: string): void {
      state.foregroundServicePackages.add(packageName)
    },

    setWallClock(isoTime: string): void {
      clock.setWallClock(Date.parse(isoTime))
      phone.process?.service.receiveBroadcast('clockChanged')
    },
    turnScreenOff(): void {
      state.isScreenOn = false
      state.isKeyguardLocked = true
      phone.process?.service.receiveBroadcast('screenOff')
    },
    turnScreenOn(): void {
      state.isScreenOn = true
    },
    unlockDevice(): void {
      state.isKeyguardLocked = true
      unlockDevice()
      resumeIfVisible()
    },
    startRinging: (): void => setAudioMode('ringing'),
    startCall: (): void => setAudioMode('inCall'),
    endCall: (): void => setAudioMode('normal'),

    /** Android runs nothing until the app is opened. */
    forceStopApp(): void {
      phone.killProcess('stopped_by_android')
      discardAlarmAndNotifications()
    },
    /** The alarm survives, and the service stays dead until `restartService` or `openApp`. */
    killProcess: (): void => phone.killProcess('stopped_by_android'),
    /** Android's restart of the sticky service. */
    restartService: (): void => phone.getOrStartProcess().service.start(),
    updateApp(): void {
      phone.killProcess('app_updated')
      discardAlarmAndNotifications()
      runBootReceiver(state.startFlags.guardEnabled)
    },
    /** The phone stays off for `offSeconds`, and ends unlocked with the app closed. */
    rebootDevice(offSeconds = 0): void {
      phone.process?.service.receiveBroadcast('shutdown')
      phone.killProcess(null)
      discardAlarmAndNotifications()
      clock.advance(offSeconds * 1000)
      clock.reboot()
      state.recordings = []
      state.audioMode = 'normal'
      state.foregroundPackage = null
      state.foregroundServicePackages.clear()
      unlockDevice()
      const { guardEnabled, startAtBoot } = state.startFlags
      runBootReceiver(guardEnabled && startAtBoot)
    },

    /** Installs the app, or updates it when it is installed. */
    installApp(options: AppOptions): void {
      const { packageName, requestsMicrophone = true } = options
      state.apps.set(packageName, {
        label: packageName,
        micGranted: requestsMicrophone,
        requestsMicrophone,
        firstInstallTime: clock.getMoment().epochMs + installCount++,
        iconUri: null,
        ...state.apps.get(packageName),
        ...options,
      })
      reportPackageChange(null)
    },
    uninstallApp(packageName: string): void {
      state.apps.delete(packageName)
      reportPackageChange(packageName)
    },
    /** No broadcast reports another app's permission change. */
    setAppPermission(packageName: string, micGranted: boolean): void {
      const app = state.apps.get(packageName)
      if (app) state.apps.set(packageName, { ...app, micGranted })
    },
    /** The app learns of most changes at its next resume. Revoking its microphone permission kills it. */
    changePhoneSettings(changes: Partial<PhoneSettings>): void {
      const isRevoked =
        state.settings.hasMicrophonePermission &&
        changes.hasMicrophonePermission === false
      Object.assign(state.settings, changes)
      if (isRevoked) phone.killProcess('stopped_by_android')
      if (changes.areNotificationsEnabled === false) {
        drawer.visibleNotifications.clear()
      }
      if (changes.locale) {
        phone.process?.service.receiveBroadcast('clockChanged')
      }
      reportSnapshot()
    },

    setIgnoresRequests(ignoresRequests: boolean): void {
      phone.ignoresRequests = ignoresRequests
    },

    /** Taps the notification, or its button with the title `buttonTitle`. */
    pressNotification(id: string, buttonTitle?: string): void {
      const notification = drawer.visibleNotifications.get(id)
      const target:
        { action: NotificationAction; opensApp: boolean } | undefined =
        buttonTitle === undefined
          ? notification && { action: notification.pressAction, opensApp: true }
          : notification?.buttons.find(({ title }) => title === buttonTitle)
      if (!target) {
        throw new Error(`No notification "${id}" with button "${buttonTitle}"`)
      }
      if (notification?.channelId !== 'guard') drawer.cancel(id)
      if (target.opensApp) openApp()
      void phone.getOrStartProcess().actionListener?.(target.action)
    },
    /** Taps the Quick Settings tile. */
    pressTile(): void {
      const { service } = phone.getOrStartProcess()
      if (service.isLockRequested) {
        unlockDevice()
        phone.enqueueEvent({ type: 'unlockRequested' })
        return
      }
      if (!service.hasMicrophoneType) openApp()
      phone.enqueueEvent({ type: 'lockRequested' })
    },
  }
}
