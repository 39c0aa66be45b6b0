import { eventBatchSchema, type GuardStatus } from '@/types/bridge'
import type { QueueCursor } from '@/types/guardRecords'
import { nativeEventSchema, type NativeEvent } from '@/types/nativeEvent'
import type { RuntimePlatform } from '@/types/platform'
import { parseJson } from '../storage/recordCodec'

/** Bounds the memory and the uninterrupted work of a drain. */
const BATCH_SIZE = 50

export interface ValidatedBatch {
  events: { sequence: number; event: NativeEvent }[]
  /** Past every entry of the batch, the invalid ones included. */
  cursor: QueueCursor
  hasMore: boolean
  status: GuardStatus
}

/** Reads the events after `cursor`. A new `queueId` starts the sequence again. */
export async function readEventBatch(
  platform: RuntimePlatform,
  cursor: QueueCursor
): Promise<ValidatedBatch> {
  const { queueId, entries, status } = eventBatchSchema.parse(
    await platform.bridge.readEvents(
      cursor.queueId,
      cursor.lastSequence,
      BATCH_SIZE
    )
  )
  let nextCursor =
    queueId === cursor.queueId ? cursor : { queueId, lastSequence: 0 }
  const events: ValidatedBatch['events'] = []
  for (const { sequence, payload } of entries) {
    if (sequence <= nextCursor.lastSequence) continue
    nextCursor = { queueId, lastSequence: sequence }
    const { data: event, error } = nativeEventSchema.safeParse(
      parseJson(payload)
    )
    if (event) events.push({ sequence, event })
    else platform.logError(`Dropped invalid event ${sequence}`, error)
  }
  const hasMore = entries.length >= BATCH_SIZE && nextCursor !== cursor
  return { events, cursor: nextCursor, hasMore, status }
}
