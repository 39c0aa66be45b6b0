import type { GuardCommands, GuardRuntime } from '@/services/runtimeTypes'
import type { GuardSnapshot } from '@/services/stores'
import type { ClosedSession } from '@/types/session'
import type { Settings } from '@/types/settings'
import type { CallName } from './fakes/callInterceptor'
import { createDeviceQueries } from './fakes/deviceQueries'
import { createPhoneActions, type AppOptions } from './fakes/phoneActions'
import { STOCK_PHONE_SETTINGS, type PhoneSettings } from './fakes/phoneState'
import { storeSessions } from './fakes/sessionRecords'
import { SimulatedPhone } from './fakes/simulatedPhone'

export interface TestDeviceOptions extends Partial<PhoneSettings> {
  /** An ISO time; without an offset it is local time. */
  now?: string
  apps?: AppOptions[]
  /** With `onboardingDone: false` the app is on its first launch. */
  settings?: Partial<Settings>
  /** Stored before the first launch, oldest first. */
  sessions?: ClosedSession[]
}

type Methods = Record<string, (...args: never[]) => unknown>

type Awaitable<Source extends Methods> = {
  [Name in keyof Source]: (
    ...args: Parameters<Source[Name]>
  ) => Promise<Awaited<ReturnType<Source[Name]>>>
}

/** Makes each method resolve only when the app has no work left. */
function waitAfterEach<Source extends Methods>(
  phone: SimulatedPhone,
  methodNames: string[],
  callMethod: (name: string, args: never[]) => unknown
): Awaitable<Source> {
  const entries = methodNames.map((name) => [
    name,
    async (...args: never[]) => {
      const result = await callMethod(name, args)
      await phone.waitUntilIdle()
      return result
    },
  ])
  return Object.fromEntries(entries) as Awaitable<Source>
}

/**
 * The real runtime on a simulated phone, with no React. By default onboarding
 * is done, Guard is on, the app is open, and the notification, microphone and
 * Usage Access permissions are granted.
 */
export async function createTestDevice({
  now = '2027-03-01T09:00:00Z',
  apps = [],
  settings = {},
  sessions = [],
  ...phoneSettings
}: TestDeviceOptions = {}) {
  const phone = new SimulatedPhone(Date.parse(now), {
    ...STOCK_PHONE_SETTINGS,
    ...phoneSettings,
  })
  const phoneActions = createPhoneActions(phone)
  const actions = waitAfterEach<typeof phoneActions>(
    phone,
    Object.keys(phoneActions),
    (name, args) => (phoneActions as Methods)[name]?.(...args)
  )

  function getRuntime(): GuardRuntime {
    if (!phone.process) throw new Error('The app process is not running')
    return phone.process.runtime
  }

  apps.forEach((app) => phoneActions.installApp(app))
  await storeSessions(phone.storage, sessions)
  await actions.openApp()

  const commands = waitAfterEach<Pick<GuardCommands, keyof GuardCommands>>(
    phone,
    Object.keys(getRuntime().commands),
    async (name, args) => {
      if (!phone.process) await actions.openApp()
      const methods: Methods = { ...getRuntime().commands }
      return phone.process?.waitWhileAlive(
        Promise.resolve(methods[name]?.(...args))
      )
    }
  )

  const {
    onboardingDone = true,
    guardEnabled = true,
    ...preferences
  } = settings
  if (onboardingDone) {
    await commands.updateSettings(preferences)
    await commands.completeOnboarding()
    if (!guardEnabled) await commands.updateSettings({ guardEnabled })
  }

  return {
    ...actions,
    ...createDeviceQueries(phone),
    phone,
    commands,
    getRuntime,
    getSnapshot: (): GuardSnapshot => getRuntime().stores.guard.getState(),
    advanceTime: (seconds: number): Promise<void> =>
      phone.advanceTime(seconds * 1000),
    failNextCall: async (name: CallName): Promise<void> =>
      phone.interceptor.failNextCall(name),
    /** One whole recording. */
    async record(
      seconds: number,
      options?: Parameters<typeof actions.startRecording>[0]
    ): Promise<void> {
      const sessionKey = await actions.startRecording(options)
      await phone.advanceTime(seconds * 1000)
      await actions.stopRecording(sessionKey)
    },
    /** The text handed to the share sheet; empty when nothing was shared. */
    async exportHistoryCsv(): Promise<string> {
      const result = await commands.exportHistory()
      const file = phone.exportFile.sharedFiles.at(-1)
      return result === 'shared' && file ? file.text : ''
    },
  }
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>
