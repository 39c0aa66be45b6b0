import { toggleScheduleDay } from './scheduleDays'

it('adds an unselected day in ascending order', () => {
  expect(toggleScheduleDay([1, 5], 3)).toEqual([1, 3, 5])
})

it('removes a selected day', () => {
  expect(toggleScheduleDay([0, 1], 0)).toEqual([1])
})
