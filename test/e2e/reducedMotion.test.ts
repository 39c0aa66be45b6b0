import { setUpBrowser, waitForAnimations } from '../browser/browserPhone'

const { openPhone } = setUpBrowser()

async function isStatusAnimatedWhileInUse(reducedMotion) {
  const { page, device } = await openPhone()
  await page.emulateMedia({ reducedMotion })
  await page.reload()
  await page.waitForFunction('window.simulator')
  await device.startRecording()
  await page.getByText('Mic in use', { exact: true }).waitFor()

  const frames = new Set()
  for (let index = 0; index < 3; index++) {
    await waitForAnimations(page)
    frames.add(await page.innerHTML('#root'))
  }
  return frames.size > 1
}

it('pulses the badge while the microphone is in use', async () => {
  expect(await isStatusAnimatedWhileInUse('no-preference')).toBe(true)
})

it('keeps the badge still with reduced motion', async () => {
  expect(await isStatusAnimatedWhileInUse('reduce')).toBe(false)
})
