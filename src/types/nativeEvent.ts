import { z } from 'zod'
import { captureStatusSchema } from './lock'
import { audioSourceSchema, inputDeviceSchema } from './session'
import { isoTimeSchema } from './time'

/** Kotlin takes all three timestamps in the Android callback, before any lookup. */
const timestampedEventSchema = z.object({
  at: isoTimeSchema,
  elapsedRealtimeMs: z.number(),
  bootCount: z.number(),
})

const recordingEventSchema = timestampedEventSchema.extend({
  sessionKey: z.string().min(1),
  package: z.string().nullish(),
  source: audioSourceSchema.catch('unknown'),
  silenced: z.boolean(),
  inputDevice: inputDeviceSchema.catch('unknown'),
  /** The status of our own capture in the same snapshot. */
  captureStatus: captureStatusSchema,
  /** The audio mode was a cellular or an Internet call. */
  duringCall: z.boolean(),
})

const startEventSchema = recordingEventSchema.extend({
  type: z.literal('start'),
  screenOn: z.boolean(),
  /** Null with the screen off or without Usage Access. */
  foregroundPackage: z.string().nullable(),
  foregroundLabel: z.string().nullable(),
  /** Apps that held the permission and were on screen, ran a foreground service or were the keyboard. */
  candidatePackages: z.array(z.string()),
  /** The candidate that is listed only because it is the current keyboard. */
  keyboardPackage: z.string().nullable(),
})
export type StartEvent = z.infer<typeof startEventSchema>

const changeEventSchema = recordingEventSchema.extend({
  type: z.enum(['update', 'stop']),
})

export type NativeMicEvent = StartEvent | z.infer<typeof changeEventSchema>

/** Sent once per service instance, before the start events of its first snapshot. */
const serviceStartedEventSchema = timestampedEventSchema.extend({
  type: z.literal('serviceStarted'),
  isDeviceLocked: z.boolean(),
  /**
   * Android's records of this app's process exits, in any order; empty below
   * API 30. A process without the service leaves a record too.
   */
  processExits: z.array(
    z.object({
      at: isoTimeSchema,
      reason: z.enum(['stopped_by_android', 'app_updated', 'unknown']),
    })
  ),
})
export type ServiceStartedEvent = z.infer<typeof serviceStartedEventSchema>

export const nativeEventSchema = z.discriminatedUnion('type', [
  startEventSchema,
  changeEventSchema,
  serviceStartedEventSchema,
  timestampedEventSchema.extend({
    type: z.literal('serviceStopped'),
    /** The stop followed `stopGuard`. */
    wasRequested: z.boolean(),
  }),
  // Sent after the recording events of the same snapshot.
  timestampedEventSchema.extend({
    type: z.literal('captureStatusChanged'),
    captureStatus: captureStatusSchema,
  }),
  timestampedEventSchema.extend({
    type: z.literal('packagesChanged'),
    /** Set for an uninstall; null for an install or an update. */
    removedPackage: z.string().nullable(),
  }),
  // Sent when a full queue accepts events again. Running recordings follow it
  // as start events with new keys.
  timestampedEventSchema.extend({
    type: z.literal('queueOverflowed'),
    /** The time of the first dropped event. */
    droppedSince: isoTimeSchema,
  }),
  timestampedEventSchema.extend({
    type: z.enum([
      'screenOff',
      'deviceUnlocked',
      'shutdown',
      // The time, the time zone, the hour format or the language changed.
      'clockChanged',
      // The alarm fired, or a boot or an app update discarded it.
      'deadline',
      // `startForeground` ran again, or `isPhoneCallActive` changed.
      'statusChanged',
      // From the Quick Settings tile; the unlock only once the keyguard is open.
      'lockRequested',
      'unlockRequested',
    ]),
  }),
])
export type NativeEvent = z.infer<typeof nativeEventSchema>
