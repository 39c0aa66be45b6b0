import type { NotificationPressAction } from '@notifee/react-native'
import { createPressRouter } from './notificationPresses'

const OPENING_PRESS = {
  id: '{"type":"openHistory"}',
  launchActivity: 'default',
}
const BACKGROUND_PRESS = { id: '{"type":"unlock"}' }

function createRouter(storedPress?: NotificationPressAction) {
  const store = { press: storedPress }
  const actions: unknown[] = []
  const router = createPressRouter(
    async () => {
      const { press } = store
      store.press = undefined
      return press
    },
    async (action) => void actions.push(action)
  )
  return { router, store, actions }
}

test('a press that cold-starts the app is delivered although its event is lost', async () => {
  const { router, actions } = createRouter(OPENING_PRESS)

  await router.deliverStoredPress()

  expect(actions).toEqual([{ type: 'openHistory' }])
})

test('a press that cold-starts the app is delivered once when its event arrives too', async () => {
  const { router, actions } = createRouter(OPENING_PRESS)

  await Promise.all([
    router.deliverStoredPress(),
    router.handlePressEvent(OPENING_PRESS),
    router.deliverStoredPress(),
  ])

  expect(actions).toEqual([{ type: 'openHistory' }])
})

test('a button that starts only JavaScript is delivered once', async () => {
  const { router, actions } = createRouter(BACKGROUND_PRESS)

  await router.deliverStoredPress()
  await router.handlePressEvent(BACKGROUND_PRESS)

  expect(actions).toEqual([{ type: 'unlock' }])
})

test('an earlier Unlock is not replayed when the app opens', async () => {
  const { router, actions } = createRouter(BACKGROUND_PRESS)

  await router.deliverStoredPress()

  expect(actions).toEqual([])
})

test('two equal presses are both delivered', async () => {
  const { router, store, actions } = createRouter(OPENING_PRESS)

  await router.handlePressEvent(OPENING_PRESS)
  store.press = OPENING_PRESS
  await router.handlePressEvent(OPENING_PRESS)

  expect(actions).toHaveLength(2)
})
