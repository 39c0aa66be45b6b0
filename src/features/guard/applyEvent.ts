import type { GuardStatus } from '@/types/bridge'
import type { NativeEvent } from '@/types/nativeEvent'
import type { Moment } from '@/types/time'
import {
  beginUnlockSummary,
  finishUnlockSummary,
} from '../alerts/unlockSummary'
import { removeApp } from '../apps/appEntries'
import { requestLock, requestUnlock } from '../lock/lockRequests'
import { applyDeviceUnlock, applyScreenOff } from '../lock/lockTransitions'
import {
  applyCaptureStatusToIntervals,
  applyClockChange,
  applyQueueOverflow,
  applyServiceStart,
  beginGap,
  recordServiceEvent,
} from '../monitoring/intervalRules'
import {
  applyCaptureStatusToRecordings,
  closeOrphanedRecordings,
  startRecording,
  stopRecording,
  updateRecording,
} from '../sessions/sessionRules'
import { evaluateTime } from './evaluateTime'
import type { GuardState } from './guardState'
import { getEventMoment } from './moment'
import { applyRules, type Rule, type Transition } from './transition'

const redisplayGuardNotification: Rule = (state) => ({
  state,
  effects: [{ type: 'redisplayGuardNotification' }],
})

/** `status` is as of the read, which can be long after the event; `now` is the event's own time. */
function listRules(
  event: NativeEvent,
  status: GuardStatus,
  now: Moment
): Rule[] {
  const closeOrphans: Rule = (state) => closeOrphanedRecordings(state, now)
  const updateLock =
    (getNextLock: typeof applyScreenOff): Rule =>
    (state) => ({
      state: { ...state, lock: getNextLock(state.lock, state.settings, now) },
    })

  switch (event.type) {
    case 'start':
      return [(state) => startRecording(state, event)]
    case 'update':
      return [(state) => updateRecording(state, event)]
    case 'stop':
      return [(state) => stopRecording(state, event)]
    case 'captureStatusChanged':
      return [
        (state) =>
          applyCaptureStatusToRecordings(state, event.captureStatus, now),
        (state) => applyCaptureStatusToIntervals(state, event),
      ]
    case 'serviceStarted':
      return [
        closeOrphans,
        (state) => applyServiceStart(state, event),
        // The unlock was missed, so the summary would cover unlocked time too.
        (state) => ({
          state: event.isDeviceLocked
            ? state
            : { ...state, unlockSummary: null },
        }),
        redisplayGuardNotification,
      ]
    case 'serviceStopped': {
      const cause = event.wasRequested ? 'guard_off' : 'stopped_by_android'
      return [closeOrphans, (state) => beginGap(state, event.at, cause)]
    }
    case 'shutdown':
      return [(state) => beginGap(state, event.at, 'phone_off')]
    case 'queueOverflowed':
      return [closeOrphans, (state) => applyQueueOverflow(state, event, status)]
    case 'screenOff':
      return [updateLock(applyScreenOff), beginUnlockSummary]
    case 'deviceUnlocked':
      return [
        updateLock(applyDeviceUnlock),
        (state) => finishUnlockSummary(state, now),
      ]
    case 'clockChanged':
      return [(state) => applyClockChange(state, now)]
    case 'packagesChanged':
      return [
        (state) => ({
          state: {
            ...state,
            apps: removeApp(state.apps, event.removedPackage),
          },
          effects: [{ type: 'scanApps' }],
        }),
      ]
    case 'lockRequested':
      return [(state) => requestLock(state, { ...status, now })]
    case 'unlockRequested':
      return [(state) => requestUnlock(state, now)]
    case 'statusChanged':
      return [redisplayGuardNotification]
    case 'deadline':
      return []
  }
}

export function applyEvent(
  initialState: GuardState,
  event: NativeEvent,
  status: GuardStatus
): Transition {
  const now = getEventMoment(event)
  const evaluate: Rule = (state) => ({ state: evaluateTime(state, now) })
  return applyRules(initialState, [
    evaluate,
    ...listRules(event, status, now),
    (state) => recordServiceEvent(state, event.type, now),
    evaluate,
  ])
}
