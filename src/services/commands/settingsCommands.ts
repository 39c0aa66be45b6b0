import { updateApp } from '@/features/apps/appEntries'
import { setTrust } from '@/features/apps/appRules'
import { changeSettings } from '@/features/guard/settingsRules'
import type { GuardCommands } from '../runtimeTypes'
import {
  requireUnlockedDevice,
  runStateCommand,
  type CommandContext,
} from './commandContext'

type SettingsCommands = Pick<
  GuardCommands,
  | 'updateSettings'
  | 'completeOnboarding'
  | 'dismissGuardInterruption'
  | 'setAppTrusted'
  | 'clearNewMark'
>

export function createSettingsCommands(
  context: CommandContext
): SettingsCommands {
  return {
    updateSettings: (changes) =>
      runStateCommand(context, (state, { now }) =>
        changeSettings(state, changes, now)
      ),
    async completeOnboarding() {
      await runStateCommand(context, (state, { now }) => {
        const { retentionDays } = state.settings
        const changes = { onboardingDone: true, guardEnabled: true }
        return changeSettings(state, { ...changes, retentionDays }, now)
      })
      await context.scanApps()
    },
    dismissGuardInterruption: () =>
      runStateCommand(context, (state) => {
        const monitoring = { ...state.monitoring, interruption: null }
        return { state: { ...state, monitoring } }
      }),
    setAppTrusted: (packageName, isTrusted) =>
      runStateCommand(
        context,
        requireUnlockedDevice((state, { now }) =>
          setTrust(state, packageName, isTrusted, now)
        )
      ),
    clearNewMark: (packageName) =>
      runStateCommand(context, (state) => {
        const apps = updateApp(state.apps, packageName, { isNew: false })
        return { state: { ...state, apps } }
      }),
  }
}
