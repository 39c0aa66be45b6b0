import type { TFunction } from 'i18next'
import type { Browser, Page } from 'playwright-core'
import { createLocalizer, type Language } from '@/i18n/createLocalizer'
import type { TabRoutes } from '@/types/routes'
import type { SimulatorOptions } from '../../dev/simulator'
import type { TestDevice } from '../createTestDevice'
import { launchChromium } from './launchChromium'

/** A local time, so that screens look the same in every time zone. */
const DEFAULT_NOW = '2027-03-03T14:03:00'
const SYSTEM_BAR_INSETS = { top: 24, bottom: 16 }

export interface BrowserPhone {
  page: Page
  /** Forwards each method call, at any depth, to the test device in the page. */
  device: TestDevice
  t: TFunction
  /** Taps the control whose accessible name contains `name`. */
  press(
    name: string | RegExp,
    role?: Parameters<Page['getByRole']>[0]
  ): Promise<void>
  openTab(tab: keyof TabRoutes): Promise<void>
}

function createRemoteObject(page: Page, path: string[]): unknown {
  return new Proxy(() => {}, {
    get: (_, name: string) => createRemoteObject(page, [...path, name]),
    apply: (_, __, args) =>
      page.evaluate(`simulator.${path.join('.')}(...${JSON.stringify(args)})`),
  })
}

/** Shares one Chromium among a file's tests, and fails a test whose page threw. */
export function setUpBrowser() {
  let browser: Browser
  let pageErrors: Error[] = []

  beforeAll(async () => {
    browser = await launchChromium()
  })
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()))
    const errors = pageErrors
    pageErrors = []
    expect(errors).toEqual([])
  })
  afterAll(() => browser.close())

  async function openPage(path: string, width = 412): Promise<Page> {
    const page = await browser.newPage({
      viewport: { width, height: 892 },
      hasTouch: true,
      reducedMotion: 'reduce',
    })
    page.setDefaultTimeout(20_000)
    page.on('pageerror', (error) => pageErrors.push(error))
    await page.goto(`${process.env.PREVIEW_URL}/${path}`)
    return page
  }

  /** The simulated clock moves only through `device.advanceTime`. */
  async function openPhone(
    options: SimulatorOptions = {},
    language: Language = 'en'
  ): Promise<BrowserPhone> {
    const locale = { languageCodes: [language], uses24HourClock: true }
    const json = JSON.stringify({ now: DEFAULT_NOW, locale, ...options })
    const page = await openPage(
      `phone.html?options=${encodeURIComponent(json)}`
    )
    const devTools = await page.context().newCDPSession(page)
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SYSTEM_BAR_INSETS,
    })
    await page.waitForFunction('window.simulator')

    const { t } = createLocalizer(locale)
    const press: BrowserPhone['press'] = (name, role = 'button') =>
      page.getByRole(role, { name }).first().click()
    return {
      page,
      device: createRemoteObject(page, ['device']) as TestDevice,
      t,
      press,
      async openTab(tab) {
        await press(t(`common.tabs.${tab}`), 'tab')
        await waitForAnimations(page)
      },
    }
  }

  return { openPage, openPhone }
}

export async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate('document.fonts.ready')
  await page.waitForTimeout(400)
}
