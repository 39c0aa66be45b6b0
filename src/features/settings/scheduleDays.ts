/** Day indexes in display order, from Monday; 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const

/** The result is in ascending order. */
export function toggleScheduleDay(
  scheduleDays: readonly number[],
  dayIndex: number
): number[] {
  const toggledDays = scheduleDays.includes(dayIndex)
    ? scheduleDays.filter((other) => other !== dayIndex)
    : [...scheduleDays, dayIndex]
  return toggledDays.sort((first, second) => first - second)
}
