import { createTestDevice } from '../createTestDevice'
import { RECORDER } from '../sampleApps'

describe.each([
  ['app names are reported', { reportsPackages: true }],
  [
    'no names are reported and the skip setting is on',
    { settings: { skipAlertForTrustedForeground: true } },
  ],
])('check 3: a trusted app is silent when %s', (_, options) => {
  async function recordAsTrustedApp() {
    const device = await createTestDevice({ apps: [RECORDER], ...options })
    await device.commands.setAppTrusted(RECORDER.packageName, true)
    await device.record(5, RECORDER)
    return device
  }

  it('shows no alert', async () => {
    const device = await recordAsTrustedApp()

    expect(await device.listAlerts()).toEqual([])
  })

  it('stores the session as trusted', async () => {
    const device = await recordAsTrustedApp()

    expect(await device.listSessions()).toMatchObject([{ outcome: 'trusted' }])
  })
})
