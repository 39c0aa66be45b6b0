import type { InstalledApp } from '@/types/app'
import type {
  EventBatch,
  ForegroundReport,
  MicGuardBridge,
  PermissionAnswer,
  SystemStatus,
} from '@/types/bridge'
import type { AppProcess } from './appProcess'
import type { SimulatedPhone } from './simulatedPhone'

export function createFakeBridge(
  phone: SimulatedPhone,
  process: AppProcess
): MicGuardBridge {
  const { state, queue, clock } = phone
  const { service, intercept } = process

  function requestMicrophonePermission(): PermissionAnswer {
    const { settings } = state
    if (settings.hasMicrophonePermission) return 'granted'
    if (state.microphoneRefusalCount >= 2) return 'blocked'
    if (settings.permissionAnswer === 'granted') {
      settings.hasMicrophonePermission = true
      return 'granted'
    }
    state.microphoneRefusalCount += 1
    return state.microphoneRefusalCount >= 2 ? 'blocked' : 'denied'
  }

  function readEvents(
    queueId: string,
    afterSequence: number,
    limit: number
  ): EventBatch {
    return {
      queueId: queue.getId(),
      entries: queue.read(queueId, afterSequence, limit),
      status: {
        now: clock.getMoment(),
        isServiceRunning: service.isRunning,
        captureStatus: service.getCaptureStatus(),
        hasMicrophoneServiceType: service.hasMicrophoneType,
        hasMicrophonePermission: state.settings.hasMicrophonePermission,
        isPhoneCallActive: state.audioMode === 'inCall',
        isDeviceLocked: state.isKeyguardLocked,
      },
    }
  }

  return {
    startGuard: intercept('startGuard', () => {
      if (!service.isRunning && !state.isAppVisible()) {
        throw new Error('ForegroundServiceStartNotAllowedException')
      }
      process.runOnMainThread(() => service.start())
    }),
    stopGuard: intercept('stopGuard', () =>
      process.runOnMainThread(() => service.stop())
    ),
    setLock: intercept('setLock', (isOn: boolean) =>
      process.runOnMainThread(() => {
        service.isLockRequested = isOn
        service.reportSnapshot()
      })
    ),
    retryLock: intercept('retryLock', () =>
      process.runOnMainThread(() => service.reportSnapshot())
    ),
    listMicApps: intercept('listMicApps', (): InstalledApp[] =>
      [...state.apps.values()].filter((app) => app.requestsMicrophone)
    ),
    openSettings: intercept('openSettings', (page, packageName) => {
      state.openedSettingsPages.push({ page, packageName })
    }),
    getForeground: intercept('getForeground', (): ForegroundReport => ({
      hasUsageAccess: state.settings.hasUsageAccess,
      packageName: state.getReportedForegroundPackage(),
    })),
    getSystemStatus: intercept('getSystemStatus', (): SystemStatus => ({
      ...state.settings,
      hasDumpPermission: state.settings.reportsPackages,
    })),
    requestMicrophonePermission: intercept(
      'requestMicrophonePermission',
      requestMicrophonePermission
    ),
    readEvents: intercept('readEvents', readEvents),
    acknowledgeEvents: intercept('acknowledgeEvents', (queueId, sequence) =>
      queue.acknowledge(queueId, sequence)
    ),
    setDeadline: intercept('setDeadline', (elapsedRealtimeMs) => {
      state.alarm = elapsedRealtimeMs
    }),
    setStartFlags: intercept('setStartFlags', (guardEnabled, startAtBoot) => {
      state.startFlags = { guardEnabled, startAtBoot }
    }),
    clearNativeData: intercept('clearNativeData', () => queue.replace()),
    // The hint is never sent, which proves that nothing depends on it.
    onEventsQueued: () => {},
  }
}
