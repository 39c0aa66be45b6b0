import type { z } from 'zod'
import {
  INITIAL_GUARD_STATE,
  type GuardState,
} from '@/features/guard/guardState'
import { appEntrySchema } from '@/types/app'
import {
  alertSeriesSchema,
  clockReferenceSchema,
  monitoringStateSchema,
  queueCursorSchema,
  unlockSummarySchema,
  usageFlagsSchema,
} from '@/types/guardRecords'
import { lockStateSchema } from '@/types/lock'
import { openRecordingSchema } from '@/types/session'
import { isoTimeSchema } from '@/types/time'
import {
  decodeRecords,
  validateRecords,
  type EncodeRecords,
} from './recordCodec'
import { fromSettingsRecords, toSettingsRecords } from './settingsRecord'

/** A field of `GuardState` that is stored under its own name. */
interface StateKey {
  name: keyof GuardState
  toRecords: (state: GuardState) => readonly unknown[]
  fromRecords: (records: unknown[]) => Partial<GuardState>
}

function defineSingleRecordKey<Name extends keyof GuardState>(
  name: Name,
  schema: z.ZodType<GuardState[Name]>
): StateKey {
  return {
    name,
    toRecords: (state) => (state[name] === null ? [] : [state[name]]),
    fromRecords: (records) => ({
      [name]: validateRecords(records, schema)[0] ?? INITIAL_GUARD_STATE[name],
    }),
  }
}

function defineListKey<Name extends 'openRecordings' | 'alertSeries'>(
  name: Name,
  schema: z.ZodType<GuardState[Name][number]>
): StateKey {
  return {
    name,
    toRecords: (state) => state[name],
    fromRecords: (records) => ({ [name]: validateRecords(records, schema) }),
  }
}

const STATE_KEYS: readonly StateKey[] = [
  {
    name: 'settings',
    toRecords: toSettingsRecords,
    fromRecords: fromSettingsRecords,
  },
  {
    name: 'apps',
    toRecords: (state) => [...state.apps.values()],
    fromRecords: (records) => ({
      apps: new Map(
        validateRecords(records, appEntrySchema).map((app) => [
          app.packageName,
          app,
        ])
      ),
    }),
  },
  defineListKey('openRecordings', openRecordingSchema),
  defineListKey('alertSeries', alertSeriesSchema),
  defineSingleRecordKey('lock', lockStateSchema),
  defineSingleRecordKey('monitoring', monitoringStateSchema),
  defineSingleRecordKey('unlockSummary', unlockSummarySchema),
  defineSingleRecordKey('queueCursor', queueCursorSchema),
  defineSingleRecordKey('clockReference', clockReferenceSchema),
  defineSingleRecordKey('purgeCutoff', isoTimeSchema),
  defineSingleRecordKey('usageFlags', usageFlagsSchema),
]

export const STATE_KEY_NAMES: string[] = STATE_KEYS.map(({ name }) => name)

/** An absent key keeps its initial value. */
export function decodeState(values: Record<string, string | null>): GuardState {
  return STATE_KEYS.reduce((state, { name, fromRecords }) => {
    const text = values[name]
    return typeof text === 'string'
      ? { ...state, ...fromRecords(decodeRecords(name, text)) }
      : state
  }, INITIAL_GUARD_STATE)
}

/** Rules replace a field to change it, so identity tells what needs writing. */
export function encodeChangedState(
  state: GuardState,
  committedState: GuardState,
  encodeRecords: EncodeRecords
): Record<string, string> {
  return Object.fromEntries(
    STATE_KEYS.filter(({ name }) => state[name] !== committedState[name]).map(
      ({ name, toRecords }) => [name, encodeRecords(toRecords(state))]
    )
  )
}
