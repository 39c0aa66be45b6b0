import { screen } from '@testing-library/react-native'
import { renderSettings } from './settingsHarness'

it.each([
  ['Microphone alerts', 'alertsEnabled', false],
  ['Sound', 'alertSound', false],
  ['Alert for unknown app', 'alertUnknown', false],
  [
    'Skip when a trusted app is on screen',
    'skipAlertForTrustedForeground',
    true,
  ],
  ['Unlock summary', 'unlockSummaryEnabled', false],
  ['Start at boot', 'startAtBoot', false],
])('"%s" changes %s', async (title, field, expectedValue) => {
  const { press, getSettings } = await renderSettings()

  await press(new RegExp(title), 'switch')

  expect(getSettings()[field]).toBe(expectedValue)
})

describe('alerts', () => {
  it('disables Sound while alerts are off', async () => {
    await renderSettings({ settings: { alertsEnabled: false } })

    expect(screen.getByRole('switch', { name: /Sound/ })).toBeDisabled()
  })

  it('explains the unknown-app switch only on a phone without app names', async () => {
    const { returnWithPhoneSettings } = await renderSettings()
    expect(screen.getByText(/silences every start alert/)).toBeVisible()

    await returnWithPhoneSettings({ reportsPackages: true })

    expect(screen.queryByText(/silences every start alert/)).toBeNull()
  })

  it('warns once the unknown-app switch has muted every start alert', async () => {
    const { press } = await renderSettings()

    await press(/Alert for unknown app/, 'switch')

    expect(screen.getByText('You get no start alerts')).toBeVisible()
  })

  it('links to the notification settings while Android hides alerts', async () => {
    const { press, listOpenedPages } = await renderSettings({
      areNotificationsEnabled: false,
    })

    await press('Turn on')

    expect(listOpenedPages()).toEqual(['notifications'])
  })

  it('says that skipping trusted apps needs Usage Access', async () => {
    await renderSettings({
      hasUsageAccess: false,
      settings: { skipAlertForTrustedForeground: true },
    })

    expect(
      screen.getByText('Has no effect until Usage Access is on.')
    ).toBeVisible()
  })
})

describe('attribution', () => {
  it('shows Exact app names as on after the grant', async () => {
    const { returnWithPhoneSettings } = await renderSettings()
    const getRow = () => screen.getByRole('button', { name: /Exact app names/ })
    expect(getRow()).toHaveTextContent(/Off/)

    await returnWithPhoneSettings({ reportsPackages: true })

    expect(getRow()).toHaveTextContent(/On/)
  })

  it('shows Usage Access as off after it is revoked', async () => {
    const { returnWithPhoneSettings } = await renderSettings()

    await returnWithPhoneSettings({ hasUsageAccess: false })

    expect(
      screen.getByRole('button', { name: /Shows which app was on screen/ })
    ).toHaveTextContent(/Off/)
  })

  it('opens the Usage Access page', async () => {
    const { press, listOpenedPages } = await renderSettings()

    await press(/Shows which app was on screen/)

    expect(listOpenedPages()).toEqual(['usageAccess'])
  })

  it('leads to App info to lift the restricted setting', async () => {
    const { press, listOpenedPages } = await renderSettings({
      hasUsageAccess: false,
      apiLevel: 35,
    })

    await press(/Android won’t let you/)
    await press(/Open App info/)

    expect(listOpenedPages()).toEqual(['app'])
  })

  it('offers no restricted-setting help before Android 15', async () => {
    await renderSettings({ hasUsageAccess: false, apiLevel: 34 })

    expect(screen.queryByText(/Android won’t let you/)).toBeNull()
  })
})

describe('Reset all data', () => {
  it('returns to the first launch once confirmed', async () => {
    const { press, getSettings } = await renderSettings()

    await press(/Reset all data/)
    await press('Delete everything')

    expect(getSettings().onboardingDone).toBe(false)
  })

  it('changes nothing when cancelled', async () => {
    const { press, getSettings } = await renderSettings()

    await press(/Reset all data/)
    await press('Cancel')

    expect(getSettings().onboardingDone).toBe(true)
  })
})
