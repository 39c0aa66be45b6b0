import { z } from 'zod'

const FORMAT_VERSION = 1

const VERSION_PREFIX = /^\s*\{\s*"formatVersion"\s*:\s*(\d+)/
const envelopeSchema = z.object({ records: z.array(z.unknown()) })

export class NewerFormatError extends Error {}

export type EncodeRecords = (records: readonly unknown[]) => string

/**
 * The encoder writes valid JSON with one record per line, so that a truncated
 * value loses only its last record. Records are immutable, so it serializes
 * each one once, however often its list is written.
 */
export function createRecordEncoder(): EncodeRecords {
  const linesByRecord = new WeakMap<object, string>()

  function encodeRecord(record: unknown): string {
    if (typeof record !== 'object' || record === null)
      return JSON.stringify(record)
    const cachedLine = linesByRecord.get(record)
    if (cachedLine !== undefined) return cachedLine
    const line = JSON.stringify(record)
    linesByRecord.set(record, line)
    return line
  }

  return (records) =>
    `{"formatVersion":${FORMAT_VERSION},"records":[\n${records.map(encodeRecord).join(',\n')}\n]}`
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** Returns the unvalidated records. Throws `NewerFormatError` for a value that a later release wrote. */
export function decodeRecords(key: string, text: string): unknown[] {
  const version = Number(VERSION_PREFIX.exec(text)?.[1])
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Key "${key}" has formatVersion ${version}; expected at most ${FORMAT_VERSION}`
    )
  }
  return (
    envelopeSchema.safeParse(parseJson(text)).data?.records ??
    text.split('\n').map((line) => parseJson(line.replace(/,$/, '')))
  )
}

/** Drops the records that fail `schema`. */
export function validateRecords<Item>(
  records: readonly unknown[],
  schema: z.ZodType<Item>
): Item[] {
  return records
    .map((record) => schema.safeParse(record).data)
    .filter((record) => record !== undefined)
}
