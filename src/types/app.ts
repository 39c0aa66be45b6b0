import { z } from 'zod'
import { isoTimeSchema } from './time'

/** One result of `listMicApps`. */
export const installedAppSchema = z.object({
  packageName: z.string().min(1),
  label: z.string(),
  micGranted: z.boolean(),
  /** Milliseconds since the Unix epoch; changes when the app is reinstalled. */
  firstInstallTime: z.number(),
  /** A `file://` URI in the cache directory, which Android may empty. */
  iconUri: z.string().nullable(),
})
export type InstalledApp = z.infer<typeof installedAppSchema>

export const appEntrySchema = installedAppSchema.extend({
  trusted: z.boolean(),
  /** The permission was granted after the first scan and the user has not opened the app's details since. */
  isNew: z.boolean(),
  /** Start of the latest session that Android attributed to this app. */
  lastSeenAt: isoTimeSchema.nullable(),
  updatedAt: isoTimeSchema,
})
export type AppEntry = z.infer<typeof appEntrySchema>

/** App entries by `packageName`. */
export type AppIndex = ReadonlyMap<string, AppEntry>
