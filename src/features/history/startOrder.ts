import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'

interface StartedRecord {
  startedAt: string
}

/**
 * Groups by the local day of `startedAt`, keyed by the day's start in epoch
 * milliseconds. A day's boundaries are computed only when the day changes
 * between neighbours; otherwise a record costs two string comparisons.
 */
export function groupByStartDay<Item extends StartedRecord>(
  records: readonly Item[]
): Map<number, Item[]> {
  const recordsByDay = new Map<number, Item[]>()
  let dayRecords: Item[] = []
  let dayStart = ''
  let dayEnd = ''
  records.forEach((record) => {
    if (record.startedAt < dayStart || record.startedAt >= dayEnd) {
      const day = startOfDay(record.startedAt)
      dayStart = day.toISOString()
      dayEnd = addDays(day, 1).toISOString()
      dayRecords = recordsByDay.get(day.getTime()) ?? []
      recordsByDay.set(day.getTime(), dayRecords)
    }
    dayRecords.push(record)
  })
  return recordsByDay
}

/**
 * An insertion sort: it is linear for records in closing order, which is nearly
 * start order, whereas Hermes's `Array.prototype.sort` is not adaptive.
 */
export function sortNewestFirst<Item extends StartedRecord>(
  records: readonly Item[]
): Item[] {
  const oldestFirst: Item[] = []
  records.forEach((record) => {
    let index = oldestFirst.length
    let previous = oldestFirst[index - 1]
    while (previous && previous.startedAt > record.startedAt) {
      oldestFirst[index] = previous
      index -= 1
      previous = oldestFirst[index - 1]
    }
    oldestFirst[index] = record
  })
  return oldestFirst.reverse()
}
