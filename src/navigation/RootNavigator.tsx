import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo, useState, type ReactNode } from 'react'
import { useTheme } from '@/components/theme'
import { AboutScreen } from '@/screens/about/AboutScreen'
import { LicencesScreen } from '@/screens/about/LicencesScreen'
import { AppDetailScreen } from '@/screens/appDetail/AppDetailScreen'
import { ExactAppNamesScreen } from '@/screens/exactAppNames/ExactAppNamesScreen'
import { LoadFailureScreen } from '@/screens/failure/LoadFailureScreen'
import { KeepGuardRunningScreen } from '@/screens/keepGuardRunning/KeepGuardRunningScreen'
import { LockTestScreen } from '@/screens/lockTest/LockTestScreen'
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen'
import { SessionDetailScreen } from '@/screens/sessionDetail/SessionDetailScreen'
import { useDependencies, useGuardStore } from '@/services/runtimeContext'
import type { StackRoutes } from '@/types/routes'
import { FaultBanner } from './FaultBanner'
import { NavigationRequestHandler } from './NavigationRequestHandler'
import { toNavigationTheme } from './navigationTheme'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator<StackRoutes>()
type StackNavigator = typeof Stack

declare module '@react-navigation/core' {
  interface RootNavigator extends StackNavigator {}
}

export function RootNavigator(): ReactNode {
  const { screenPlatform } = useDependencies()
  const theme = useTheme()
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme])
  const loadStatus = useGuardStore((snapshot) => snapshot.loadStatus)
  const isOnboarded = useGuardStore(({ settings }) => settings.onboardingDone)
  const [isReady, setIsReady] = useState(false)

  // The splash screen covers the first read.
  if (loadStatus === 'loading') return null
  if (loadStatus !== 'ready')
    return <LoadFailureScreen loadStatus={loadStatus} />

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true)
        void screenPlatform.hideSplashScreen()
      }}
    >
      <FaultBanner />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AppDetail" component={AppDetailScreen} />
            <Stack.Screen
              name="SessionDetail"
              component={SessionDetailScreen}
            />
            <Stack.Screen
              name="ExactAppNames"
              component={ExactAppNamesScreen}
            />
            <Stack.Screen
              name="KeepGuardRunning"
              component={KeepGuardRunningScreen}
            />
            <Stack.Screen name="LockTest" component={LockTestScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      {isReady && isOnboarded && <NavigationRequestHandler />}
    </NavigationContainer>
  )
}
