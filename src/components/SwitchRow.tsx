import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useDependencies } from '@/services/runtimeContext'
import { Row, type RowProps } from './Row'
import { useTheme } from './theme'

const THUMB_TRAVEL = 18

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const theme = useTheme()
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }))
  const trackColor = isOn ? theme.primary.accent : theme.control
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: theme.onAccent },
          thumbPosition,
        ]}
      />
    </View>
  )
}

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'description' | 'icon' | 'disabled'
> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const { screenPlatform } = useDependencies()
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => {
        screenPlatform.playHaptic('selection')
        onChange(!isOn)
      }}
    />
  )
}

const styles = StyleSheet.create({
  track: { width: 26 + THUMB_TRAVEL, padding: 3, borderRadius: 13 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
})
