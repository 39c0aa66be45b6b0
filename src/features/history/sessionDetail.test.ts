import { createLocalizer } from '@/i18n/createLocalizer'
import { DAY_MS } from '@/utils/time'
import { createClosedSession } from '../../../test/fakes/sessionRecords'
import {
  formatSessionTimes,
  getAndroidRecordStatus,
  getNoAlertReason,
  listLockEffects,
} from './sessionDetail'

const createSession = (fields = {}) =>
  createClosedSession('2027-03-03T09:00', fields)

it('names both days of a session across midnight', () => {
  const localizer = createLocalizer({
    languageCodes: ['en'],
    uses24HourClock: true,
  })
  const session = createClosedSession('2027-03-02T23:59:50')

  expect(
    formatSessionTimes(localizer, session, Date.parse('2027-03-03T09:00'))
  ).toBe('Yesterday, 23:59:50 – Today, 00:00:20')
})

it.each([
  [{}, []],
  [{ lockResult: 'silenced', wasSilenced: true }, ['blocked']],
  [{ lockResult: 'not_silenced' }, ['notBlocked']],
  [
    { lockResult: 'not_silenced', wasSilenced: true },
    ['notBlocked', 'partlySilenced'],
  ],
  [{ lockStateAtStart: 'locked', wasLockPaused: true }, ['pausedForCall']],
  [{ lockStateAtStart: 'temp' }, ['allowed']],
  [{ wasSilenced: true }, ['partlySilenced']],
])('lists the lock effects of %j', (fields, expected) => {
  expect(listLockEffects(createSession(fields))).toEqual(expected)
})

it.each([
  [{ outcome: 'alerted' }, null],
  [{ outcome: 'trusted', attributedPackage: 'a' }, 'trustedApp'],
  [{ outcome: 'trusted', userConfirmedPackage: 'a' }, 'trustedForeground'],
  [{ outcome: 'silent' }, 'settings'],
  [{ outcome: 'silent', lockResult: 'not_silenced' }, null],
])('gives the no-alert reason of %j', (fields, expected) => {
  expect(getNoAlertReason(createSession(fields))).toBe(expected)
})

it.each([
  [30, 0, 'unsupported'],
  [31, 7, 'available'],
  [31, 8, 'expired'],
  [null, 0, 'available'],
])(
  'on API level %s after %s days, Android’s record is %s',
  (apiLevel, dayCount, expected) => {
    const session = createSession()
    const nowMs = Date.parse(session.endedAt) + dayCount * DAY_MS

    expect(getAndroidRecordStatus(session, apiLevel, nowMs)).toBe(expected)
  }
)
