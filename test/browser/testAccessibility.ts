import { source as axeSource } from 'axe-core'
import type { Scene } from '../scenes/scene'
import { setUpBrowser, waitForAnimations } from './browserPhone'

const MIN_TARGET_SIZE = 48
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']
const CONTROL_SELECTOR = ['button', 'switch', 'radio', 'checkbox', 'tab']
  .map((role) => `[role=${role}]`)
  .concat('input')
  .join(',')

async function listAxeViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme })
  await waitForAnimations(page)
  const { violations } = await page.evaluate(
    `axe.run({ runOnly: ${JSON.stringify(WCAG_TAGS)} })`
  )
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({
      colorScheme,
      id,
      html,
      failureSummary,
    }))
  )
}

async function listSmallTargets(page) {
  const controls = await page.$$eval(CONTROL_SELECTOR, (elements) =>
    elements.map((element) => ({
      html: element.outerHTML.slice(0, 200),
      size: Math.min(element.offsetWidth, element.offsetHeight),
    }))
  )
  return controls.filter(({ size }) => size > 0 && size < MIN_TARGET_SIZE)
}

/** Each group of scenes has its own test file, so that Jest runs the groups in parallel. */
export function testAccessibility(scenes: Scene[]): void {
  const { openPhone } = setUpBrowser()

  it.each(scenes)(
    '$name has no accessibility violation',
    async ({ options, play }) => {
      const phone = await openPhone(options)
      await play?.(phone)
      await phone.page.evaluate(axeSource)

      expect([
        ...(await listAxeViolations(phone.page, 'light')),
        ...(await listAxeViolations(phone.page, 'dark')),
        ...(await listSmallTargets(phone.page)),
      ]).toEqual([])
    }
  )
}
