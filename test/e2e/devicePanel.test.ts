import { setUpBrowser } from '../browser/browserPhone'

const { openPage } = setUpBrowser()

async function openPreviewWithSampleHistory() {
  const page = await openPage('', 1280)
  const press = (name) =>
    page.getByRole('button', { name, exact: true }).click()
  const app = page.frameLocator('iframe')
  await press('Load it with app names')
  await page.getByText('Mic guard on — Idle').waitFor()
  return { page, app, press }
}

it('check 2: a recording raises an alert and shows on Status', async () => {
  const { page, app, press } = await openPreviewWithSampleHistory()

  await press('Start recording')

  await page.getByText('Microphone started — Voice Memo').waitFor()
  expect(await app.getByText('Mic in use').first().textContent()).toBe(
    'Mic in use'
  )
})

it("check 2: the alert's Open history action shows the recording's duration", async () => {
  const { app, press } = await openPreviewWithSampleHistory()
  await press('Start recording')
  await press('Skip 1 hour')
  await press('Stop Voice Memo')

  await press('Open history')

  const row = app.getByRole('button', { name: /Voice Memo.*1 h/ }).first()
  expect(await row.getAttribute('aria-label')).toContain('Alerted')
})
