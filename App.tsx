import { useMemo, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { useTheme } from '@/components/theme'
import { RootNavigator } from '@/navigation/RootNavigator'
import { CrashScreen } from '@/screens/failure/CrashScreen'
import {
  DependenciesContext,
  type AppDependencies,
} from '@/services/runtimeContext'

export function App({ runtime, screenPlatform }: AppDependencies): ReactNode {
  const theme = useTheme()
  const dependencies = useMemo(
    () => ({ runtime, screenPlatform }),
    [runtime, screenPlatform]
  )
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView
        style={[styles.fill, { backgroundColor: theme.background }]}
      >
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <SafeAreaProvider>
          {/* Each screen handles the bottom inset, so that lists scroll under the navigation bar. */}
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
