import { z } from 'zod'

export const ALLOWANCE_MINUTES = [1, 5, 15, 60] as const
export type AllowanceMinutes = (typeof ALLOWANCE_MINUTES)[number]

export const RETENTION_DAYS = [7, 30, 90] as const
export type RetentionDays = (typeof RETENTION_DAYS)[number]

/** Local time as "HH:mm". */
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/)

export const settingsSchema = z.object({
  alertsEnabled: z.boolean(),
  alertSound: z.boolean(),
  alertUnknown: z.boolean(),
  skipAlertForTrustedForeground: z.boolean(),
  unlockSummaryEnabled: z.boolean(),
  guardEnabled: z.boolean(),
  startAtBoot: z.boolean(),
  lockOnScreenOff: z.boolean(),
  lockOnUnlock: z.boolean(),
  releaseOnUnlock: z.boolean(),
  scheduleEnabled: z.boolean(),
  scheduleStart: timeOfDaySchema,
  scheduleEnd: timeOfDaySchema,
  /** Days on which a window starts; 0 is Sunday. */
  scheduleDays: z.array(z.int().min(0).max(6)),
  tempDefaultMin: z.literal(ALLOWANCE_MINUTES),
  retentionDays: z.literal(RETENTION_DAYS),
  onboardingDone: z.boolean(),
})
export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  alertsEnabled: true,
  alertSound: true,
  alertUnknown: true,
  skipAlertForTrustedForeground: false,
  unlockSummaryEnabled: true,
  guardEnabled: false,
  startAtBoot: true,
  lockOnScreenOff: false,
  lockOnUnlock: false,
  releaseOnUnlock: false,
  scheduleEnabled: false,
  scheduleStart: '23:00',
  scheduleEnd: '07:00',
  scheduleDays: [0, 1, 2, 3, 4, 5, 6],
  tempDefaultMin: 5,
  retentionDays: 30,
  onboardingDone: false,
}
