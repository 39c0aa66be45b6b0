import type { NavigatorScreenParams } from '@react-navigation/native'

export type TabRoutes = {
  Status: undefined
  Apps: undefined
  History: undefined
  Settings: undefined
}

export type StackRoutes = {
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  AppDetail: { packageName: string }
  SessionDetail: { sessionId: string }
  ExactAppNames: undefined
  KeepGuardRunning: undefined
  LockTest: undefined
  About: undefined
  Licences: undefined
}

/** A screen that a notification or the tile asked for. `lockPermission` is Status with the permission sheet open. */
export type NavigationRequest =
  | { target: 'status' | 'history' | 'lockPermission' }
  | { target: 'session'; sessionId: string }
  | { target: 'app'; packageName: string }
