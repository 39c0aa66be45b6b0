import type { GuardStatus } from '@/types/bridge'
import type { UsageFlags } from '@/types/guardRecords'
import type { GuardState } from '../guard/guardState'

export function setMicrophoneRefusal(
  state: GuardState,
  microphoneRefusal: UsageFlags['microphoneRefusal']
): GuardState {
  return state.usageFlags.microphoneRefusal === microphoneRefusal
    ? state
    : { ...state, usageFlags: { ...state.usageFlags, microphoneRefusal } }
}

/** A grant in system settings ends a refusal too. */
export function clearRefusalIfGranted(
  state: GuardState,
  status: GuardStatus
): GuardState {
  return status.hasMicrophonePermission
    ? setMicrophoneRefusal(state, null)
    : state
}
