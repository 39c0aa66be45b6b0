import type { LockReason, LockState } from '@/types/lock'
import type { Settings } from '@/types/settings'
import type { Moment } from '@/types/time'
import { MINUTE_MS, toIsoTime } from '@/utils/time'
import { findActiveWindow } from './schedule'

export const INITIAL_LOCK_STATE: LockState = {
  mode: 'unlocked',
  tempUntil: null,
  reason: 'manual',
  changedAt: toIsoTime(0),
  overriddenWindowStart: null,
  allowance: null,
}

function enterMode(
  lock: LockState,
  mode: 'locked' | 'unlocked',
  reason: LockReason,
  now: Moment
): LockState {
  const changedAt = toIsoTime(now.epochMs)
  return { ...lock, mode, reason, changedAt, tempUntil: null, allowance: null }
}

function replaceReason(
  lock: LockState,
  reason: LockReason,
  now: Moment
): LockState {
  if (lock.reason === reason) return lock
  return { ...lock, reason, changedAt: toIsoTime(now.epochMs) }
}

function findActiveWindowStart(settings: Settings, now: Moment): string | null {
  const window = findActiveWindow(settings, now.epochMs)
  return window ? toIsoTime(window.startMs) : null
}

export function lockManually(lock: LockState, now: Moment): LockState {
  return enterMode(lock, 'locked', 'manual', now)
}

export function unlockManually(
  lock: LockState,
  settings: Settings,
  now: Moment
): LockState {
  return {
    ...enterMode(lock, 'unlocked', 'manual', now),
    overriddenWindowStart: findActiveWindowStart(settings, now),
  }
}

/** Has no effect while unlocked. During an allowance it replaces that allowance. */
export function allowTemporarily(
  lock: LockState,
  { minutes, isOneRecording }: { minutes: number; isOneRecording: boolean },
  now: Moment
): LockState {
  if (lock.mode === 'unlocked') return lock
  const durationMs = minutes * MINUTE_MS
  return {
    ...lock,
    mode: 'temp',
    tempUntil: toIsoTime(now.epochMs + durationMs),
    changedAt: toIsoTime(now.epochMs),
    allowance: {
      durationMs,
      endElapsedRealtimeMs: now.elapsedRealtimeMs + durationMs,
      bootCount: now.bootCount,
      isOneRecording,
    },
  }
}

/** The earlier of the two clocks decides, so a clock change never lengthens an allowance. */
export function getAllowanceRemainingMs(lock: LockState, now: Moment): number {
  const { allowance, tempUntil } = lock
  if (allowance === null || tempUntil === null) return 0
  const monotonicRemainingMs =
    allowance.bootCount === now.bootCount
      ? allowance.endElapsedRealtimeMs - now.elapsedRealtimeMs
      : allowance.durationMs - now.elapsedRealtimeMs
  const wallRemainingMs = Date.parse(tempUntil) - now.epochMs
  return Math.max(0, Math.min(monotonicRemainingMs, wallRemainingMs))
}

/** An allowance survives: a screen timeout must not cut the recording that the user allowed. */
export function applyScreenOff(
  lock: LockState,
  settings: Settings,
  now: Moment
): LockState {
  if (!settings.lockOnScreenOff) return lock
  if (lock.mode === 'unlocked') {
    return enterMode(lock, 'locked', 'screen_off', now)
  }
  return lock.reason === 'manual'
    ? lock
    : replaceReason(lock, 'screen_off', now)
}

export function applyDeviceUnlock(
  lock: LockState,
  settings: Settings,
  now: Moment
): LockState {
  if (lock.mode === 'unlocked') {
    return settings.lockOnUnlock
      ? enterMode(lock, 'locked', 'unlock', now)
      : lock
  }
  if (settings.lockOnUnlock && lock.reason === 'schedule') {
    return replaceReason(lock, 'unlock', now)
  }
  if (settings.releaseOnUnlock && lock.reason === 'screen_off') {
    return enterMode(lock, 'unlocked', lock.reason, now)
  }
  return lock
}

export function applyLastRecordingEnd(lock: LockState, now: Moment): LockState {
  return lock.allowance?.isOneRecording
    ? enterMode(lock, 'locked', lock.reason, now)
    : lock
}

function evaluateSchedule(
  lock: LockState,
  settings: Settings,
  now: Moment
): LockState {
  const windowStart = findActiveWindowStart(settings, now)
  if (lock.mode === 'unlocked') {
    return windowStart !== null && windowStart !== lock.overriddenWindowStart
      ? enterMode(lock, 'locked', 'schedule', now)
      : lock
  }
  return lock.reason === 'schedule' && windowStart === null
    ? enterMode(lock, 'unlocked', 'schedule', now)
    : lock
}

function evaluateAllowance(lock: LockState, now: Moment): LockState {
  if (lock.mode !== 'temp') return lock
  const remainingMs = getAllowanceRemainingMs(lock, now)
  if (remainingMs === 0 || lock.allowance === null) {
    return enterMode(lock, 'locked', lock.reason, now)
  }
  if (lock.allowance.bootCount === now.bootCount) return lock
  // Moves the bound to this boot's clock, so that further boots only shorten it.
  return {
    ...lock,
    allowance: {
      ...lock.allowance,
      durationMs: remainingMs,
      endElapsedRealtimeMs: now.elapsedRealtimeMs + remainingMs,
      bootCount: now.bootCount,
    },
  }
}

/**
 * Brings `lock` up to date with the time and the settings. It runs before and
 * after every input, so a late alarm, a dead process or an edited schedule
 * needs no special case.
 */
export function evaluateLock(
  lock: LockState,
  settings: Settings,
  now: Moment
): LockState {
  if (!settings.guardEnabled) {
    return lock.mode === 'unlocked'
      ? lock
      : enterMode(lock, 'unlocked', 'manual', now)
  }
  return evaluateAllowance(evaluateSchedule(lock, settings, now), now)
}

export function hasAutoLockRule(settings: Settings): boolean {
  return (
    settings.lockOnScreenOff ||
    settings.lockOnUnlock ||
    settings.scheduleEnabled
  )
}
