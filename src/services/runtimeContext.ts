import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import type { Localizer } from '@/i18n/createLocalizer'
import type { ScreenPlatform } from '@/types/platform'
import type { GuardCommands, GuardRuntime } from './runtimeTypes'
import type {
  AppsSnapshot,
  GuardSnapshot,
  HistorySnapshot,
  SystemSnapshot,
} from './stores'

/** The props of `App`. */
export interface AppDependencies {
  runtime: GuardRuntime
  screenPlatform: ScreenPlatform
}

export const DependenciesContext = createContext<AppDependencies | null>(null)

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext)
  if (dependencies === null) {
    throw new Error('useDependencies requires a DependenciesContext provider')
  }
  return dependencies
}

export function useCommands(): GuardCommands {
  return useDependencies().runtime.commands
}

export function useGuardStore<Value>(
  select: (snapshot: GuardSnapshot) => Value
): Value {
  return useStore(useDependencies().runtime.stores.guard, select)
}

export function useSystemStore<Value>(
  select: (snapshot: SystemSnapshot) => Value
): Value {
  return useStore(useDependencies().runtime.stores.system, select)
}

export function useAppsStore<Value>(
  select: (snapshot: AppsSnapshot) => Value
): Value {
  return useStore(useDependencies().runtime.stores.apps, select)
}

export function useHistoryStore<Value>(
  select: (snapshot: HistorySnapshot) => Value
): Value {
  return useStore(useDependencies().runtime.stores.history, select)
}

/** Screens and notifications share one localizer, which changes identity with the phone's language or hour format. */
export function useLocalizer(): Localizer {
  return useSystemStore((snapshot) => snapshot.localizer)
}
