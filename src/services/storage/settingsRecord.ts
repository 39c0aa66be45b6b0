import { z } from 'zod'
import type { GuardState } from '@/features/guard/guardState'
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '@/types/settings'
import { validateRecords } from './recordCodec'

type SettingsState = Pick<GuardState, 'settings' | 'isRetentionDefaulted'>

/** Damaged settings belong to a user who has finished onboarding, and must not switch Guard off. */
const RECOVERY_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  guardEnabled: true,
  onboardingDone: true,
}

const fieldSchema = z.tuple([settingsSchema.keyof(), z.unknown()])

/** One `[name, value]` record per field. A defaulted `retentionDays` is left out, so that it stays defaulted. */
export function toSettingsRecords({
  settings,
  isRetentionDefaulted,
}: SettingsState): unknown[] {
  return Object.entries(settings).filter(
    ([name]) => !(isRetentionDefaulted && name === 'retentionDays')
  )
}

export function fromSettingsRecords(records: unknown[]): SettingsState {
  const validFields: Partial<Settings> = Object.fromEntries(
    validateRecords(records, fieldSchema).filter(
      ([name, value]) => settingsSchema.shape[name].safeParse(value).success
    )
  )
  return {
    settings: { ...RECOVERY_SETTINGS, ...validFields },
    isRetentionDefaulted: validFields.retentionDays === undefined,
  }
}
