import { screen } from '@testing-library/react-native'
import { createTestDevice } from '../createTestDevice'
import { renderApp } from '../screens/renderApp'

it('check 1: a fresh install shows the empty history', async () => {
  const { openTab } = await renderApp(await createTestDevice())

  await openTab('History')

  expect(screen.getByText('No microphone activity recorded yet.')).toBeVisible()
})
