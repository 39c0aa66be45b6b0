import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { App } from '../../App'
import type { TestDevice } from '../createTestDevice'
import { FakeScreenPlatform } from '../fakes/fakeScreenPlatform'

/** Mounts the whole app, with Android module resolution, on `device`. */
export async function renderApp(device: TestDevice) {
  const screenPlatform = new FakeScreenPlatform()

  /** Runs a device action or a user action, and waits until the app has reacted. */
  async function perform(action: () => unknown): Promise<void> {
    await act(async () => {
      await action()
    })
    await act(() => device.phone.waitUntilIdle())
  }

  const press = (name: string | RegExp, role = 'button'): Promise<void> =>
    perform(() => fireEvent.press(screen.getByRole(role, { name })))

  render(<App runtime={device.getRuntime()} screenPlatform={screenPlatform} />)
  await perform(() => {})
  return {
    screenPlatform,
    perform,
    press,
    openTab: (name: string): Promise<void> => press(name, 'tab'),
  }
}
