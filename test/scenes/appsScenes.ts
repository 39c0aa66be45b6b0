import { LONG_NAME_APP, SAMPLE_APPS } from '../../dev/sampleApps'
import type { BrowserPhone } from '../browser/browserPhone'
import type { Scene } from './scene'

const { voiceMemo, torch } = SAMPLE_APPS
const STOCK_HISTORY = { hasSampleHistory: true }
const NAMED_HISTORY = { hasSampleHistory: true, reportsPackages: true }
const RIGHT_TO_LEFT_APP = {
  packageName: 'org.example.musajjil',
  label: 'مسجل الصوت',
}
const MARKUP_APP = {
  packageName: 'org.example.markup',
  label: '<b>Notes</b> &amp; memos',
}

function openApps(phone: BrowserPhone): Promise<void> {
  return phone.openTab('Apps')
}

async function selectFilter(
  phone: BrowserPhone,
  filter: 'granted' | 'trusted' | 'recent'
): Promise<void> {
  await openApps(phone)
  await phone.press(phone.t(`apps.filters.${filter}`), 'radio')
}

async function searchApps(phone: BrowserPhone, query: string): Promise<void> {
  await openApps(phone)
  await phone.page.getByRole('textbox').fill(query)
}

async function openDetails(
  phone: BrowserPhone,
  app: { label: string; packageName: string }
): Promise<void> {
  await searchApps(phone, app.label)
  await phone.press(app.packageName)
}

async function trustVoiceMemo(phone: BrowserPhone): Promise<void> {
  await searchApps(phone, voiceMemo.label)
  await phone.press(voiceMemo.label, 'switch')
}

async function openExactAppNames(phone: BrowserPhone): Promise<void> {
  await openApps(phone)
  await phone.press(phone.t('common.getExactAppNames'))
}

async function failScan({ device }: BrowserPhone): Promise<void> {
  await device.failNextCall('listMicApps')
  await device.commands.scanApps()
}

function scrollToText({ page }: BrowserPhone, text: string): Promise<void> {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }))
}

/** Holds a state that the simulated phone leaves at once. */
async function setStoreState(
  { page }: BrowserPhone,
  store: 'apps' | 'history',
  state: object
): Promise<void> {
  await page.evaluate(
    `simulator.device.getRuntime().stores.${store}.setState(${JSON.stringify(state)})`
  )
}

const listScenes: Scene[] = [
  { name: 'apps-list', options: NAMED_HISTORY, play: openApps },
  { name: 'apps-list-without-names', options: STOCK_HISTORY, play: openApps },
  {
    name: 'apps-list-long-labels',
    options: NAMED_HISTORY,
    async play(phone) {
      for (const app of [LONG_NAME_APP, RIGHT_TO_LEFT_APP, MARKUP_APP]) {
        await phone.device.installApp(app)
      }
      await openApps(phone)
    },
  },
  {
    name: 'apps-list-recent',
    options: NAMED_HISTORY,
    play: (phone) => selectFilter(phone, 'recent'),
  },
  {
    name: 'apps-list-recent-unknown',
    play: (phone) => selectFilter(phone, 'recent'),
  },
  {
    name: 'apps-list-none-trusted',
    play: (phone) => selectFilter(phone, 'trusted'),
  },
  { name: 'apps-list-no-match', play: (phone) => searchApps(phone, 'radio') },
  { name: 'apps-list-empty', options: { apps: [] }, play: openApps },
  {
    name: 'apps-list-loading',
    options: { apps: [] },
    async play(phone) {
      await openApps(phone)
      await setStoreState(phone, 'apps', { scanStatus: 'scanning' })
    },
  },
  {
    name: 'apps-list-stale',
    options: NAMED_HISTORY,
    async play(phone) {
      await failScan(phone)
      await openApps(phone)
    },
  },
  {
    name: 'apps-list-scan-failed',
    options: { apps: [] },
    async play(phone) {
      await failScan(phone)
      await openApps(phone)
    },
  },
]

const trustScenes: Scene[] = [
  { name: 'apps-trust-sheet', play: trustVoiceMemo },
  {
    name: 'apps-trust-sheet-usage-access',
    options: { hasUsageAccess: false },
    play: trustVoiceMemo,
  },
]

const detailScenes: Scene[] = [
  {
    name: 'apps-detail',
    options: NAMED_HISTORY,
    play: (phone) => openDetails(phone, voiceMemo),
  },
  {
    name: 'apps-detail-sessions',
    options: NAMED_HISTORY,
    async play(phone) {
      await phone.device.startRecording({ packageName: voiceMemo.packageName })
      await openDetails(phone, voiceMemo)
      await scrollToText(phone, phone.t('apps.detail.latestSessions'))
    },
  },
  {
    name: 'apps-detail-without-names',
    options: STOCK_HISTORY,
    play: (phone) => openDetails(phone, SAMPLE_APPS.huddle),
  },
  {
    name: 'apps-detail-short-retention',
    options: { ...NAMED_HISTORY, settings: { retentionDays: 7 } },
    async play(phone) {
      await openDetails(phone, voiceMemo)
      await scrollToText(phone, phone.t('apps.detail.activity'))
    },
  },
  {
    name: 'apps-detail-long-label',
    options: { reportsPackages: true },
    async play(phone) {
      await phone.device.installApp({ ...LONG_NAME_APP, micGranted: false })
      await openDetails(phone, LONG_NAME_APP)
    },
  },
  {
    name: 'apps-detail-uninstalled',
    options: NAMED_HISTORY,
    async play(phone) {
      await openDetails(phone, torch)
      await phone.device.uninstallApp(torch.packageName)
    },
  },
  ...['loading', 'failed'].map((loadStatus): Scene => ({
    name: `apps-detail-history-${loadStatus}`,
    async play(phone) {
      await openDetails(phone, voiceMemo)
      await phone.page
        .getByText(phone.t('apps.detail.latestSessions'))
        .waitFor()
      await setStoreState(phone, 'history', { loadStatus })
    },
  })),
]

const exactAppNamesScenes: Scene[] = [
  { name: 'apps-names-off', play: openExactAppNames },
  {
    name: 'apps-names-steps',
    async play(phone) {
      await openExactAppNames(phone)
      await scrollToText(phone, phone.t('exactNames.grant.connect.title'))
    },
  },
  {
    name: 'apps-names-on',
    async play(phone) {
      await openExactAppNames(phone)
      await phone.device.changePhoneSettings({ reportsPackages: true })
      await phone.press(phone.t('exactNames.checkAgain'))
    },
  },
]

export const appsScenes: Scene[] = [
  ...listScenes,
  ...trustScenes,
  ...detailScenes,
  ...exactAppNamesScenes,
]
