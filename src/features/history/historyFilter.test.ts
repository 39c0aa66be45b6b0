import { createClosedSession } from '../../../test/fakes/sessionRecords'
import {
  countSessionsByPackage,
  filterSessions,
  getRangeStart,
} from './historyFilter'

const NOW_MS = Date.parse('2027-03-10T14:00')
const unknown = createClosedSession('2027-03-01T09:00', {
  foregroundPackage: 'a',
  candidatePackages: ['a'],
})
const reported = createClosedSession('2027-03-04T00:00', {
  attributedPackage: 'a',
})
const named = createClosedSession('2027-03-05T09:00', {
  userConfirmedPackage: 'a',
})
const PAGES = [[unknown, reported], [named]]

it('matches an app by report or by the user’s finding, never by context', () => {
  expect(filterSessions(PAGES, { packageName: 'a' }, '')).toEqual([
    reported,
    named,
  ])
})

it('matches the unknown app only for sessions that nobody named', () => {
  expect(filterSessions(PAGES, { packageName: null }, '')).toEqual([unknown])
})

it('covers whole calendar days, including today', () => {
  expect(getRangeStart(7, 30, NOW_MS)).toBe(reported.startedAt)
})

it('includes a session at the start of the range', () => {
  expect(filterSessions(PAGES, null, reported.startedAt)).toEqual([
    reported,
    named,
  ])
})

it('hides no stored session when the range covers the retention', () => {
  expect(filterSessions(PAGES, null, getRangeStart(7, 7, NOW_MS))).toEqual(
    PAGES.flat()
  )
})

it('counts sessions by package, highest count first', () => {
  expect([...countSessionsByPackage(PAGES.flat())]).toEqual([
    ['a', 2],
    [null, 1],
  ])
})
