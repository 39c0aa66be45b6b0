import type { CDPSession, Page } from 'playwright-core'
import { waitForAnimations } from './browserPhone'

const STEP_COUNT = 10

/** Drags the button named `name` to the left by `distance` with touch events, and keeps the finger down. */
export async function dragRow(
  page: Page,
  name: string,
  distance: number
): Promise<CDPSession> {
  const row = page.getByRole('button', { name })
  await row.waitFor()
  await waitForAnimations(page)
  const box = await row.boundingBox()
  if (!box) throw new Error(`The button "${name}" has no bounding box`)
  const startX = box.x + box.width - 40
  const y = box.y + 24

  const devTools = await page.context().newCDPSession(page)
  for (let step = 0; step <= STEP_COUNT; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX - (distance * step) / STEP_COUNT, y }],
    })
  }
  return devTools
}

export async function swipeRow(
  page: Page,
  name: string,
  distance: number
): Promise<void> {
  const devTools = await dragRow(page, name, distance)
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  })
}
