import type { GuardStatus } from '@/types/bridge'
import type { LockState } from '@/types/lock'
import type { Moment } from '@/types/time'
import type { GuardState } from '../guard/guardState'
import { changeSettings } from '../guard/settingsRules'
import type { Transition } from '../guard/transition'
import {
  allowTemporarily,
  lockManually,
  unlockManually,
} from './lockTransitions'

/** An explicit lock command also ends a lock test. */
function replaceLock(state: GuardState, lock: LockState): GuardState {
  return { ...state, lock, lockTest: null }
}

/** Turns Guard on in `lockedState`, or asks for the permission and keeps `state`. */
function engageLock(
  state: GuardState,
  lockedState: GuardState,
  status: GuardStatus
): Transition {
  if (!status.hasMicrophonePermission) {
    return {
      state,
      effects: [{ type: 'navigate', request: { target: 'lockPermission' } }],
    }
  }
  return changeSettings(lockedState, { guardEnabled: true }, status.now)
}

export function requestLock(
  state: GuardState,
  status: GuardStatus
): Transition {
  if (!state.settings.onboardingDone) return { state }
  const lock = lockManually(state.lock, status.now)
  return engageLock(state, replaceLock(state, lock), status)
}

export function requestUnlock(state: GuardState, now: Moment): Transition {
  const lock = unlockManually(state.lock, state.settings, now)
  return { state: replaceLock(state, lock) }
}

export function requestAllowance(
  state: GuardState,
  allowance: { minutes: number; isOneRecording: boolean },
  now: Moment
): Transition {
  const lock = allowTemporarily(state.lock, allowance, now)
  return { state: replaceLock(state, lock) }
}

export function requestLockTest(
  state: GuardState,
  status: GuardStatus
): Transition {
  const lockTest = { start: status.now, closedResult: 'noRecording' } as const
  return engageLock(state, { ...state, lockTest }, status)
}
