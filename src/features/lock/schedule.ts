import { addDays } from 'date-fns/addDays'
import { set } from 'date-fns/set'
import type { Settings } from '@/types/settings'

type Schedule = Pick<
  Settings,
  'scheduleEnabled' | 'scheduleStart' | 'scheduleEnd' | 'scheduleDays'
>

/** `startMs` is inclusive and `endMs` exclusive. */
export interface ScheduleWindow {
  startMs: number
  endMs: number
}

/** The instant of the local time `timeOfDay` ("HH:mm") on `day`. */
export function getTimeOnDay(day: Date | number, timeOfDay: string): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number)
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime()
}

/** Equal times mean 24 hours, so they end on the next day too. */
export function endsOnNextDay(schedule: Schedule): boolean {
  return schedule.scheduleEnd <= schedule.scheduleStart
}

/** The windows that start from the day before `epochMs` to `dayCount` days after it. */
function listWindows(
  schedule: Schedule,
  epochMs: number,
  dayCount: number
): ScheduleWindow[] {
  if (!schedule.scheduleEnabled) return []
  // Noon exists on every day, so adding days to it never crosses midnight.
  const noon = getTimeOnDay(epochMs, '12:00')
  return Array.from({ length: dayCount + 2 }, (_, index) =>
    addDays(noon, index - 1)
  )
    .filter((day) => schedule.scheduleDays.includes(day.getDay()))
    .map((day) => ({
      startMs: getTimeOnDay(day, schedule.scheduleStart),
      endMs: getTimeOnDay(
        endsOnNextDay(schedule) ? addDays(day, 1) : day,
        schedule.scheduleEnd
      ),
    }))
}

export function findActiveWindow(
  schedule: Schedule,
  epochMs: number
): ScheduleWindow | undefined {
  return listWindows(schedule, epochMs, 0).find(
    ({ startMs, endMs }) => startMs <= epochMs && epochMs < endMs
  )
}

/** The first start or end of a window after `epochMs`. */
export function findNextScheduleEdge(
  schedule: Schedule,
  epochMs: number
): number | undefined {
  return listWindows(schedule, epochMs, 7)
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .find((edgeMs) => edgeMs > epochMs)
}
