import type { Language } from '@/i18n/createLocalizer'
import { setUpBrowser, waitForAnimations } from '../browser/browserPhone'
import { allScenes } from '../scenes/allScenes'

const VIEWPORTS = [
  { width: 412, height: 892 },
  { width: 320, height: 640 },
]

/** Writes `screenshots/<scene>.<variant>-<width>-<color scheme>.png`. */
export function captureScenes(
  variant: string,
  { language, fontScale }: { language: Language; fontScale: number }
): void {
  const { openPhone } = setUpBrowser()

  it.each(allScenes)('$name', async ({ name, options, play }) => {
    for (const viewport of VIEWPORTS) {
      const phone = await openPhone({ ...options, fontScale }, language)
      const { page } = phone
      await page.setViewportSize(viewport)
      await play?.(phone)
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme })
        await waitForAnimations(page)
        await page.screenshot({
          path: `screenshots/${name}.${variant}-${viewport.width}-${colorScheme}.png`,
        })
      }
    }
  })
}
