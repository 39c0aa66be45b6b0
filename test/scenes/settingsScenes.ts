import type { BrowserPhone } from '../browser/browserPhone'
import type { Scene } from './scene'

type Step = (phone: BrowserPhone) => Promise<unknown>

const scrollTo =
  (key): Step =>
  ({ page, t }) =>
    page
      .getByText(t(key), { exact: true })
      .last()
      .evaluate((element) => {
        let scroller = element.parentElement
        while (getComputedStyle(scroller).overflowY !== 'auto') {
          scroller = scroller.parentElement
        }
        const { top } = element.getBoundingClientRect()
        scroller.scrollTop += top - scroller.getBoundingClientRect().top - 16
      })

const pressControl =
  (key, role?, values?): Step =>
  ({ press, t }) =>
    press(t(key, values), role)

const restartWith =
  (change: Step): Step =>
  async (phone) => {
    await phone.device.forceStopApp()
    await change(phone)
    await phone.device.openApp()
    await phone.openTab('Settings')
  }

const failEveryCall =
  (name): Step =>
  async ({ device }) =>
    device.phone.interceptor.failingCalls.add(name)

const damageSettings: Step = ({ device }) =>
  device.phone.storage.setMany({ settings: '{' })

/** Android fails to read a value of more than 2 MB. */
const storeUnreadablePage: Step = ({ device }) =>
  device.phone.storage.setMany({ 'sessions.0': ' '.repeat(3_000_000) })

const setExportProgress: Step = ({ page }) =>
  page.evaluate(
    'simulator.device.getRuntime().stores.history.setState({ exportProgress: 0.4 })'
  )

const openLicence =
  (name): Step =>
  ({ press }) =>
    press(name)

const showAutoLock = scrollTo('settings.autoLock.section')
const showHistory = scrollTo('settings.history.retention')
const chooseOneWeek = pressControl('common.dayCount', 'radio', { count: 7 })
const exportHistory = pressControl('settings.export.title')
const openChecklist = pressControl('keepRunning.title')
const openAbout = pressControl('settings.app.about')
const openLicences = pressControl('about.licences.title')

/** Opens the Settings tab, then runs `steps`. */
function createScene(
  name: string,
  options: Scene['options'],
  ...steps: Step[]
): Scene {
  return {
    name: `settings-${name}`,
    options,
    async play(phone) {
      await phone.openTab('Settings')
      for (const step of steps) await step(phone)
    },
  }
}

const WEEKDAY_SCHEDULE = {
  lockOnScreenOff: true,
  scheduleEnabled: true,
  scheduleDays: [1, 2, 3, 4, 5],
}

export const settingsScenes: Scene[] = [
  createScene('alerts', {}),
  createScene('alerts-off', {
    settings: { alertsEnabled: false },
    reportsPackages: true,
  }),
  createScene(
    'alerts-muted',
    { settings: { alertUnknown: false } },
    scrollTo('settings.alerts.skipTrusted')
  ),
  createScene(
    'alerts-notifications-off',
    {
      areNotificationsEnabled: false,
      hasUsageAccess: false,
      settings: { skipAlertForTrustedForeground: true },
    },
    scrollTo('settings.alerts.skipTrusted')
  ),
  createScene('auto-lock', { settings: WEEKDAY_SCHEDULE }, showAutoLock),
  createScene(
    'schedule',
    { settings: WEEKDAY_SCHEDULE, canScheduleExactAlarms: true },
    ({ device }) =>
      device.changePhoneSettings({
        locale: { languageCodes: ['en'], uses24HourClock: false },
      }),
    ({ page }) => page.getByRole('checkbox').last().scrollIntoViewIfNeeded()
  ),
  createScene(
    'auto-lock-problems',
    {
      hasMicrophonePermission: false,
      settings: {
        guardEnabled: false,
        scheduleEnabled: true,
        scheduleDays: [],
      },
    },
    scrollTo('settings.autoLock.from')
  ),
  createScene(
    'permission',
    { hasMicrophonePermission: false },
    pressControl('settings.autoLock.schedule', 'switch')
  ),
  createScene('allowance', {}, scrollTo('settings.allowance')),
  createScene(
    'attribution',
    { hasUsageAccess: false },
    scrollTo('settings.attribution.section')
  ),
  createScene(
    'restricted-setting',
    { hasUsageAccess: false },
    pressControl('settings.restrictedSetting.link')
  ),
  createScene('history', {}, showHistory),
  createScene('retention-confirm', { hasSampleHistory: true }, chooseOneWeek),
  createScene(
    'retention-uncounted',
    {},
    restartWith(storeUnreadablePage),
    chooseOneWeek
  ),
  createScene(
    'retention-defaulted',
    {},
    restartWith(damageSettings),
    scrollTo('settings.history.retentionDefaulted.title')
  ),
  createScene('export-progress', {}, setExportProgress, showHistory),
  createScene('export-empty', {}, exportHistory, showHistory),
  createScene(
    'export-failed',
    { hasSampleHistory: true },
    failEveryCall('exportWrite'),
    exportHistory,
    showHistory
  ),
  createScene('reset', {}, pressControl('settings.reset.title')),

  createScene('keep-running', {}, openChecklist),
  createScene(
    'keep-running-ready',
    {
      isBatteryOptimizationIgnored: true,
      canScheduleExactAlarms: true,
      areUnusedAppRestrictionsEnabled: false,
    },
    openChecklist
  ),
  createScene(
    'keep-running-guard-off',
    {
      areNotificationsEnabled: false,
      settings: { guardEnabled: false, startAtBoot: false },
    },
    openChecklist
  ),
  createScene(
    'keep-running-manufacturer',
    { manufacturer: 'samsung' },
    openChecklist,
    scrollTo('keepRunning.manufacturer.samsung.background.title')
  ),
  createScene(
    'keep-running-unreadable',
    {},
    restartWith(failEveryCall('getSystemStatus')),
    openChecklist
  ),

  createScene('about', {}, openAbout),
  createScene(
    'about-limits',
    {},
    openAbout,
    scrollTo('about.limits.calls.title')
  ),
  createScene('licences', {}, openAbout, openLicences),
  createScene(
    'licence-text',
    {},
    openAbout,
    openLicences,
    openLicence('Figtree')
  ),
]
