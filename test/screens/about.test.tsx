import { screen } from '@testing-library/react-native'
import { renderSettings } from './settingsHarness'

async function renderAbout() {
  const app = await renderSettings()
  await app.press(/About MicWarden/)
  return app
}

it('shows the installed version', async () => {
  const { screenPlatform } = await renderAbout()

  expect(screen.getByText(`Version ${screenPlatform.appVersion}`)).toBeVisible()
})

it('states that the lock can lose', async () => {
  await renderAbout()

  expect(screen.getByText('The lock can lose')).toBeVisible()
})

it.each([
  ['Figtree', /The Figtree Project Authors/, /SIL OPEN FONT LICENSE Version/],
  ['zustand', /Paul Henschel/, /Permission is hereby granted/],
])('shows the notice and the terms of %s', async (name, notice, terms) => {
  const { press } = await renderAbout()
  await press(/Open-source licences/)

  await press(new RegExp(name))

  expect(screen.getByText(notice)).toBeVisible()
  expect(screen.getByText(terms)).toBeVisible()
})
