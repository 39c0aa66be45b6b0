import { z } from 'zod'
import { lockModeSchema } from './lock'
import { isoTimeSchema, momentSchema } from './time'

export const audioSourceSchema = z.enum([
  'voice_comm',
  'mic',
  'camcorder',
  'voice_recognition',
  'unknown',
])
export type AudioSource = z.infer<typeof audioSourceSchema>

export const inputDeviceSchema = z.enum([
  'built_in',
  'wired',
  'bluetooth',
  'usb',
  'unknown',
])
export type InputDevice = z.infer<typeof inputDeviceSchema>

const micSessionSchema = z.object({
  id: z.string(),
  startedAt: isoTimeSchema,
  endedAt: isoTimeSchema.nullable(),
  /** Null while the session is open, and when its end was not observed. */
  durationSec: z.number().nullable(),
  /** The recorder, only as reported by Android. */
  attributedPackage: z.string().nullable(),
  /** Context only; never the cause. */
  foregroundPackage: z.string().nullable(),
  /** Set only when `foregroundPackage` has no `AppEntry` to take a label from. */
  foregroundLabel: z.string().nullable(),
  source: audioSourceSchema,
  outcome: z.enum(['alerted', 'trusted', 'silent', 'blocked']),
  lockStateAtStart: lockModeSchema,
  lockResult: z.enum(['silenced', 'not_silenced']).nullable(),
  /** Android reported the recording as silenced at least once. */
  wasSilenced: z.boolean(),
  /** The lock was paused for a call while this session was open. */
  wasLockPaused: z.boolean(),
  screenOn: z.boolean(),
  duringCall: z.boolean(),
  inputDevice: inputDeviceSchema,
  /** Possible sources, not confirmed. */
  candidatePackages: z.array(z.string()),
  userConfirmedPackage: z.string().nullable(),
})
export type MicSession = z.infer<typeof micSessionSchema>
export type SessionOutcome = MicSession['outcome']
export type LockResult = MicSession['lockResult']

export const closedSessionSchema = micSessionSchema.extend({
  endedAt: isoTimeSchema,
})
export type ClosedSession = z.infer<typeof closedSessionSchema>

/** The trust and alert settings that applied when a session started. */
const alertPolicySchema = z.object({
  isTrusted: z.boolean(),
  isUnknownMuted: z.boolean(),
  alertsEnabled: z.boolean(),
})
export type AlertPolicy = z.infer<typeof alertPolicySchema>

/** A running recording: its session, and what the rules need until it stops. */
export const openRecordingSchema = z.object({
  sessionKey: z.string(),
  start: momentSchema,
  isSilenced: z.boolean(),
  alertPolicy: alertPolicySchema,
  session: micSessionSchema,
})
export type OpenRecording = z.infer<typeof openRecordingSchema>
