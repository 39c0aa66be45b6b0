import type { LocalNotification } from '@/types/notification'
import { toNotifeeNotification } from './notifeeNotification'

function convertAlert(changes: Partial<LocalNotification> = {}) {
  return toNotifeeNotification({
    id: 'alert',
    channelId: 'alerts',
    title: 'Microphone started — Recorder',
    body: 'At 09:00.',
    pressAction: { type: 'openHistory' },
    buttons: [],
    ...changes,
  })
}

test('a label with HTML is escaped in every text that notifee parses', () => {
  const label = '<b>Tom &amp; Jerry</b>'
  const expectedText = '&lt;b&gt;Tom &amp;amp; Jerry&lt;/b&gt;'

  expect(
    convertAlert({
      title: label,
      body: label,
      buttons: [{ title: label, action: { type: 'lock' }, opensApp: false }],
    })
  ).toMatchObject({
    title: expectedText,
    body: expectedText,
    android: {
      style: { text: expectedText },
      actions: [{ title: expectedText }],
    },
  })
})

test('a right-to-left label is unchanged', () => {
  expect(convertAlert({ title: 'مسجل الصوت' }).title).toBe('مسجل الصوت')
})

test('a label of 200 characters is not truncated', () => {
  expect(convertAlert({ title: 'a'.repeat(200) }).title).toHaveLength(200)
})

test('a line break survives the HTML parser', () => {
  expect(convertAlert({ body: 'a\nb' }).body).toBe('a<br>b')
})

test('an empty body has no expanded style', () => {
  expect(convertAlert({ body: '' }).android).not.toHaveProperty('style')
})

test('an alert has private visibility', () => {
  const androidVisibilityPrivate = 0

  expect(convertAlert().android?.visibility).toBe(androidVisibilityPrivate)
})

test('an alert can sound again and is dismissed by a press', () => {
  expect(convertAlert().android).toMatchObject({
    ongoing: false,
    onlyAlertOnce: false,
    autoCancel: true,
  })
})

test('the guard notification stays after a press and never sounds again', () => {
  expect(
    convertAlert({ id: 'guard', channelId: 'guard' }).android
  ).toMatchObject({ ongoing: true, onlyAlertOnce: true, autoCancel: false })
})

test('a tap on the notification opens the app and carries its action', () => {
  expect(convertAlert().android?.pressAction).toEqual({
    id: '{"type":"openHistory"}',
    launchActivity: 'default',
  })
})

test('only a button with opensApp launches the activity', () => {
  const buttons = [true, false].map((opensApp) => ({
    title: 'Lock',
    action: { type: 'lock' as const },
    opensApp,
  }))

  expect(
    convertAlert({ buttons }).android?.actions?.map(
      ({ pressAction }) => pressAction.launchActivity
    )
  ).toEqual(['default', undefined])
})
