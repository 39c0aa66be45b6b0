import { useCallback, useSyncExternalStore, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { useTheme } from '@/components/theme'
import { App } from '../App'
import type { Simulator } from './simulator'

/** The app of the current process, or the launcher while the process is dead. */
export function SimulatedScreen({
  device,
  screenPlatform,
}: Simulator): ReactNode {
  const { phone } = device
  const theme = useTheme()
  const subscribe = useCallback(
    (listener: () => void) => phone.subscribeToProcess(listener),
    [phone]
  )
  const process = useSyncExternalStore(subscribe, () => phone.process)

  if (process) {
    return (
      <App
        key={phone.processCount}
        runtime={process.runtime}
        screenPlatform={screenPlatform}
      />
    )
  }
  return (
    <View style={[styles.launcher, { backgroundColor: theme.background }]}>
      <EmptyState
        icon="power-off"
        title="MicWarden is not running"
        description="Its process has ended, so it receives nothing."
        action={{ title: 'Open the app', onPress: () => void device.openApp() }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  launcher: { flex: 1 },
})
