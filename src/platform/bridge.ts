import {
  NativeEventEmitter,
  PermissionsAndroid,
  type PermissionStatus,
} from 'react-native'
import type { MicGuardBridge, PermissionAnswer } from '@/types/bridge'
import NativeMicGuard from './NativeMicGuard'

/** Emitted by `EventDispatcher.kt`. */
const EVENTS_QUEUED_EVENT = 'MicGuardEventsQueued'

const PERMISSION_ANSWERS: Record<PermissionStatus, PermissionAnswer> = {
  granted: 'granted',
  denied: 'denied',
  never_ask_again: 'blocked',
}

export function createBridge(): MicGuardBridge {
  return {
    startGuard: () => NativeMicGuard.startGuard(),
    stopGuard: () => NativeMicGuard.stopGuard(),
    setLock: (isOn) => NativeMicGuard.setLock(isOn),
    retryLock: () => NativeMicGuard.retryLock(),
    listMicApps: () => NativeMicGuard.listMicApps(),
    openSettings: (page, packageName) =>
      NativeMicGuard.openSettings(page, packageName),
    getForeground: () => NativeMicGuard.getForeground(),
    getSystemStatus: () => NativeMicGuard.getSystemStatus(),
    readEvents: (queueId, afterSequence, limit) =>
      NativeMicGuard.readEvents(queueId, afterSequence, limit),
    acknowledgeEvents: (queueId, sequence) =>
      NativeMicGuard.acknowledgeEvents(queueId, sequence),
    setDeadline: (elapsedRealtimeMs) =>
      NativeMicGuard.setDeadline(elapsedRealtimeMs),
    setStartFlags: (guardEnabled, startAtBoot) =>
      NativeMicGuard.setStartFlags(guardEnabled, startAtBoot),
    clearNativeData: () => NativeMicGuard.clearNativeData(),

    async requestMicrophonePermission() {
      const status = await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.RECORD_AUDIO
      )
      return PERMISSION_ANSWERS[status]
    },

    onEventsQueued(listener) {
      const emitter = new NativeEventEmitter(NativeMicGuard)
      emitter.addListener(EVENTS_QUEUED_EVENT, () => listener())
    },
  }
}
