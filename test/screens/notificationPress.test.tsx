import { screen } from '@testing-library/react-native'
import { createTestDevice } from '../createTestDevice'
import { RECORDER } from '../sampleApps'
import { renderApp } from './renderApp'

const getLastAlertId = (device) => device.phone.drawer.displayedAlerts.at(-1).id

it('opens the session when its alert starts the app', async () => {
  const device = await createTestDevice()
  await device.record(5)
  await device.killProcess()
  await device.pressNotification(getLastAlertId(device))

  await renderApp(device)

  expect(screen.getByRole('heading', { name: 'Session' })).toBeVisible()
})

it('opens History from the Open history button', async () => {
  const device = await createTestDevice()
  await device.record(5)
  const { perform } = await renderApp(device)

  await perform(() =>
    device.pressNotification(getLastAlertId(device), 'Open history')
  )

  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected()
})

it("opens the app's details from the new-permission notification", async () => {
  const device = await createTestDevice()
  const { perform } = await renderApp(device)
  await perform(() => device.leaveApp())
  await perform(() => device.installApp(RECORDER))

  await perform(() => device.pressNotification(getLastAlertId(device)))

  expect(
    screen.getByRole('button', { name: 'Manage permission' })
  ).toBeVisible()
})

it('explains the permission, then locks, from Lock without the permission', async () => {
  const device = await createTestDevice({ hasMicrophonePermission: false })
  const { perform, press } = await renderApp(device)
  await perform(() => device.pressNotification('guard', 'Lock'))

  await press('Continue')

  expect(await device.getBadge()).toBe('locked')
})
