import type { Page } from 'playwright-core'

/** Android accepts each service and lock request and does not act on it, which keeps a transient state on screen. */
export async function dropNativeRequests(page: Page): Promise<void> {
  await page.evaluate(
    'void (simulator.device.phone.process.runOnMainThread = () => {})'
  )
}
