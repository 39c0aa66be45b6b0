import { createTestDevice, type TestDeviceOptions } from '../createTestDevice'
import { MESSENGER, RECORDER } from '../sampleApps'
import { renderApp } from './renderApp'

/** A device at 09:00 local time. */
export function createStatusDevice(options: TestDeviceOptions = {}) {
  const apps = [RECORDER, MESSENGER]
  return createTestDevice({ now: '2027-03-01T09:00:00', apps, ...options })
}

export async function renderStatus(options?: TestDeviceOptions) {
  const device = await createStatusDevice(options)
  return {
    device,
    getLastSettingsPage: () =>
      device.phone.state.openedSettingsPages.at(-1)?.page,
    ...(await renderApp(device)),
  }
}
