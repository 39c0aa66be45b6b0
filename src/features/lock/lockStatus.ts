import type { GuardStatus } from '@/types/bridge'
import type { CaptureStatus, LockProblem, StatusBadge } from '@/types/lock'
import { getEffectiveLock, type GuardState } from '../guard/guardState'

const PROBLEM_BY_CAPTURE_STATUS: Record<CaptureStatus, LockProblem | null> = {
  held: null,
  released: null,
  paused_for_call: 'pausedForCall',
  preempted: 'preempted',
  service_type_missing: 'needsRestore',
  permission_denied: 'permissionDenied',
  failed: 'unavailable',
}

export function getStatusBadge(
  state: GuardState,
  status: GuardStatus
): StatusBadge {
  if (!state.settings.guardEnabled || !status.isServiceRunning) {
    return 'guardOff'
  }
  const isHeld = status.captureStatus === 'held'
  const hasUnblockedRecording = state.openRecordings.some(
    ({ isSilenced }) => !(isSilenced && isHeld)
  )
  if (status.isPhoneCallActive || hasUnblockedRecording) return 'inUse'
  const { mode } = getEffectiveLock(state)
  if (mode === 'locked' && isHeld) return 'locked'
  return mode === 'temp' ? 'temporarilyAllowed' : 'idle'
}

export function getLockProblem(
  state: GuardState,
  status: GuardStatus
): LockProblem | null {
  if (getEffectiveLock(state).mode !== 'locked') return null
  const problem = PROBLEM_BY_CAPTURE_STATUS[status.captureStatus]
  // Our capture is silenced and no other recording receives audio either.
  const isEverythingSilenced =
    problem === 'preempted' &&
    state.openRecordings.every(({ isSilenced }) => isSilenced)
  return isEverythingSilenced ? 'systemToggleMayBeOff' : problem
}
