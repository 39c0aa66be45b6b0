import { setUpBrowser, waitForAnimations } from '../browser/browserPhone'
import { swipeRow } from '../browser/swipeRow'
import { createClosedSession } from '../fakes/sessionRecords'

const { openPhone } = setUpBrowser()

async function openHistory() {
  const sessions = ['09:00', '12:00'].map((time) =>
    createClosedSession(`2027-03-03T${time}`)
  )
  const phone = await openPhone({ sessions })
  await phone.openTab('History')
  return { ...phone, sessions }
}

it('deletes the swiped row only', async () => {
  const { page, device, sessions } = await openHistory()

  await swipeRow(page, '12:00', 220)
  await page.getByText('Session deleted').waitFor()

  expect(await device.listSessions()).toEqual([sessions[0]])
})

it('restores a swiped row with Undo, no longer slid aside', async () => {
  const { page, press } = await openHistory()
  const row = page.getByRole('button', { name: '12:00' })
  await swipeRow(page, '12:00', 220)

  await press('Undo')
  await row.waitFor()
  await waitForAnimations(page)

  expect((await row.boundingBox())?.x).toBeCloseTo(0, 0)
})

it('keeps the row after a short swipe', async () => {
  const { page, device } = await openHistory()

  await swipeRow(page, '12:00', 40)
  await waitForAnimations(page)

  expect(await device.listSessions()).toHaveLength(2)
})
