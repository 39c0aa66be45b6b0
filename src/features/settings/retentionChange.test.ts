import {
  countSessionsBeyondRetention,
  isRetentionShortened,
} from './retentionChange'

it.each([
  [30, 7, true],
  [30, 30, false],
  [30, 90, false],
  [null, 90, true],
])(
  'isRetentionShortened(%p, %p) is %p',
  (currentDays, requestedDays, expected) => {
    expect(isRetentionShortened(currentDays, requestedDays)).toBe(expected)
  }
)

it('counts only the sessions that ended before the cutoff', () => {
  const sessions = [
    '2027-02-01T11:59:59',
    '2027-02-01T12:00:00',
    '2027-02-07T12:00:00',
  ].map((time) => ({ endedAt: new Date(time).toISOString() }))
  const nowMs = Date.parse('2027-02-08T12:00:00')

  expect(countSessionsBeyondRetention(sessions, 7, nowMs)).toBe(1)
})
