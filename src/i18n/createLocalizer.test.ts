import { createLocalizer } from './createLocalizer'

const NOW_MS = Date.parse('2027-03-10T14:00:00')

const create = (languageCode = 'en', uses24HourClock = true) =>
  createLocalizer({ languageCodes: [languageCode], uses24HourClock })

it('falls back to English', () => {
  expect(create('de').language).toBe('en')
})

it.each([
  [true, '14:03'],
  [false, '2:03 PM'],
])(
  'with uses24HourClock %s formats a time as %s',
  (uses24HourClock, expected) => {
    expect(
      create('en', uses24HourClock).formatTime('2027-03-10T14:03:00')
    ).toBe(expected)
  }
)

it.each([
  ['2027-03-10T00:00:00', 'Today', 'Aujourd’hui'],
  ['2027-03-09T23:59:59', 'Yesterday', 'Hier'],
  ['2027-03-04T12:00:00', 'Thursday', 'Jeudi'],
  ['2027-03-03T12:00:00', '3 Mar', '3 mars'],
  ['2026-12-31T12:00:00', '31 Dec 2026', '31 déc. 2026'],
])('names the day of %s', (time, english, french) => {
  expect(
    [create('en'), create('fr')].map(({ formatDay }) => formatDay(time, NOW_MS))
  ).toEqual([english, french])
})

it.each([
  [0, '0 s'],
  [59, '59 s'],
  [60, '1 min'],
  [190, '3 min 10 s'],
  [3600, '1 h'],
  [90_300, '25 h 5 min'],
  [null, 'Duration unknown'],
])('formats %s seconds as %s', (seconds, expected) => {
  expect(create().formatSeconds(seconds)).toBe(expected)
})

it.each([
  ['en', 0, '0 sessions'],
  ['fr', 0, '0 session'],
  ['fr', 2, '2 sessions'],
])('follows the plural rules of %s for %s', (languageCode, count, expected) => {
  expect(create(languageCode).t('common.sessionCount', { count })).toBe(
    expected
  )
})
