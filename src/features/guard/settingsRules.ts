import { settingsSchema, type Settings } from '@/types/settings'
import type { Moment } from '@/types/time'
import { closeOrphanedRecordings } from '../sessions/sessionRules'
import type { GuardState } from './guardState'
import type { Transition } from './transition'

/** Throws when `changes` holds an invalid value. */
function mergeSettings(
  settings: Settings,
  changes: Partial<Settings>
): Settings {
  const merged = settingsSchema.parse({ ...settings, ...changes })
  if (changes.lockOnUnlock) return { ...merged, releaseOnUnlock: false }
  if (changes.releaseOnUnlock) return { ...merged, lockOnUnlock: false }
  return merged
}

export function changeSettings(
  previousState: GuardState,
  changes: Partial<Settings>,
  now: Moment
): Transition {
  const state = {
    ...previousState,
    settings: mergeSettings(previousState.settings, changes),
    isRetentionDefaulted:
      previousState.isRetentionDefaulted && changes.retentionDays === undefined,
  }
  if (changes.guardEnabled === undefined) return { state }
  if (changes.guardEnabled) {
    return { state, effects: [{ type: 'startService' }] }
  }
  return closeOrphanedRecordings(
    { ...state, unlockSummary: null, lockTest: null },
    now
  )
}
