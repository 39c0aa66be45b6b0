import type { NotificationPressAction } from '@notifee/react-native'

export interface PressRouter {
  /** Call for each press event from notifee. */
  handlePressEvent(pressAction: NotificationPressAction): Promise<void>
  /** Call at start and on each resume. */
  deliverStoredPress(): Promise<void>
}

/**
 * Delivers each press exactly once. notifee emits an event for a press and also
 * stores the latest one until `takeStoredPress` removes it. The event of a press
 * that opens the app is lost when it precedes JavaScript, so that kind is taken
 * only from the store. Any other press is taken only from its event, which
 * starts JavaScript through a headless task; Android 10 and 11 do not store it.
 */
export function createPressRouter(
  takeStoredPress: () => Promise<NotificationPressAction | undefined>,
  listener: (action: unknown) => Promise<void>
): PressRouter {
  async function deliverStoredPress(): Promise<void> {
    const pressAction = await takeStoredPress()
    if (pressAction?.launchActivity) await listener(JSON.parse(pressAction.id))
  }

  async function handlePressEvent(
    pressAction: NotificationPressAction
  ): Promise<void> {
    if (pressAction.launchActivity) await deliverStoredPress()
    else await listener(JSON.parse(pressAction.id))
  }

  return { handlePressEvent, deliverStoredPress }
}
