import {
  GUARD_NOTIFICATION_ID,
  type LocalNotification,
} from '@/types/notification'
import { withGuardRepost } from './guardRepost'

const POST_DURATION_MS = 10

function createNotification(id: string, title: string): LocalNotification {
  return {
    id,
    channelId: 'guard',
    title,
    body: '',
    pressAction: { type: 'openStatus' },
    buttons: [],
  }
}

const ALERT = createNotification('alert', 'Mic in use')
const LOCKED = createNotification(GUARD_NOTIFICATION_ID, 'Locked')
const NOT_BLOCKING = createNotification(GUARD_NOTIFICATION_ID, 'Not blocking')

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs))
}

function createPoster() {
  const completedCalls: string[] = []
  const errors: unknown[] = []
  const device = { postError: null as Error | null }
  const poster = withGuardRepost(
    {
      async displayNotification({ title }) {
        await waitForDelay(POST_DURATION_MS)
        if (device.postError) throw device.postError
        completedCalls.push(title)
      },
      cancelNotification: async (id) =>
        void completedCalls.push(`cancel ${id}`),
    },
    waitForDelay,
    (_message, error) => errors.push(error)
  )

  async function displayAll(...notifications: LocalNotification[]) {
    for (const notification of notifications) {
      await Promise.all([
        poster.displayNotification(notification),
        jest.advanceTimersByTimeAsync(POST_DURATION_MS),
      ])
    }
  }

  return { poster, device, completedCalls, errors, displayAll }
}

beforeEach(() => void jest.useFakeTimers())
afterEach(() => void jest.useRealTimers())

test('an isolated guard update is posted once', async () => {
  const { completedCalls, displayAll } = createPoster()

  await displayAll(LOCKED)
  await jest.runAllTimersAsync()

  expect(completedCalls).toEqual(['Locked'])
})

test('the last guard update of a burst is posted once more', async () => {
  const { completedCalls, displayAll } = createPoster()

  await displayAll(ALERT, LOCKED, NOT_BLOCKING)
  await jest.runAllTimersAsync()

  expect(completedCalls).toEqual([
    'Mic in use',
    'Locked',
    'Not blocking',
    'Not blocking',
  ])
})

test('the repost waits for a whole second with no post', async () => {
  const { completedCalls, displayAll } = createPoster()
  await displayAll(LOCKED, NOT_BLOCKING)
  await jest.advanceTimersByTimeAsync(900)

  await displayAll(ALERT)
  await jest.advanceTimersByTimeAsync(900)

  expect(completedCalls).toEqual(['Locked', 'Not blocking', 'Mic in use'])
})

test('an alert is never reposted', async () => {
  const { completedCalls, displayAll } = createPoster()

  await displayAll(LOCKED, ALERT)
  await jest.runAllTimersAsync()

  expect(completedCalls).toEqual(['Locked', 'Mic in use'])
})

test('a cancelled guard notification is not reposted', async () => {
  const { poster, completedCalls, displayAll } = createPoster()
  await displayAll(ALERT, LOCKED)

  await poster.cancelNotification(GUARD_NOTIFICATION_ID)
  await jest.runAllTimersAsync()

  expect(completedCalls).toEqual(['Mic in use', 'Locked', 'cancel guard'])
})

test('a cancellation follows a repost that has already begun', async () => {
  const { poster, completedCalls, displayAll } = createPoster()
  await displayAll(ALERT, LOCKED)
  await jest.advanceTimersByTimeAsync(1000 - POST_DURATION_MS)

  await Promise.all([
    poster.cancelNotification(GUARD_NOTIFICATION_ID),
    jest.runAllTimersAsync(),
  ])

  expect(completedCalls.slice(2)).toEqual(['Locked', 'cancel guard'])
})

test('a failed repost is logged', async () => {
  const { device, errors, displayAll } = createPoster()
  await displayAll(ALERT, LOCKED)

  device.postError = new Error('The notification service is unavailable')
  await jest.runAllTimersAsync()

  expect(errors).toEqual([device.postError])
})
