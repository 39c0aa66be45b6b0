import { screen } from '@testing-library/react-native'
import { createTestDevice } from '../createTestDevice'
import { RECORDER } from '../sampleApps'
import { renderApp } from '../screens/renderApp'

describe('check 4: missing attribution', () => {
  async function recordOnStockPhone() {
    const device = await createTestDevice({ apps: [RECORDER] })
    await device.record(5, RECORDER)
    return device
  }

  it('stores the foreground app as context only', async () => {
    const device = await recordOnStockPhone()

    expect(await device.listSessions()).toMatchObject([
      { attributedPackage: null, foregroundPackage: RECORDER.packageName },
    ])
  })

  it('shows Unknown app, with the foreground app not confirmed', async () => {
    const { openTab } = await renderApp(await recordOnStockPhone())

    await openTab('History')

    expect(
      screen.getByRole('button', {
        name: /Unknown app.*Recorder.*not confirmed/,
      })
    ).toBeVisible()
  })
})
