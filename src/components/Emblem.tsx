import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { type AnimatedStyle } from 'react-native-reanimated'
import { Icon, type IconName } from './Icon'
import { useTheme, type Tone } from './theme'

interface EmblemProps {
  icon: IconName
  tone: Tone
  /** The diameter of the outer ring. */
  size?: number
  /** Applied to both rings, to animate them. */
  ringStyle?: StyleProp<AnimatedStyle<ViewStyle>>
}

function createCircleStyle(size: number, backgroundColor: string): ViewStyle {
  return { width: size, height: size, borderRadius: size / 2, backgroundColor }
}

/** An icon on a disc inside two rings: the picture of a state. */
export function Emblem({
  icon,
  tone,
  size = 136,
  ringStyle,
}: EmblemProps): ReactNode {
  const theme = useTheme()
  const { accent, surface } = theme[tone]
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <Animated.View
        style={[styles.outerRing, createCircleStyle(size, surface), ringStyle]}
      />
      <Animated.View
        style={[
          styles.ring,
          createCircleStyle(size * 0.77, surface),
          ringStyle,
        ]}
      />
      <View style={[styles.centered, createCircleStyle(size * 0.54, accent)]}>
        <Icon name={icon} size={size * 0.25} color={theme.onAccent} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  outerRing: { position: 'absolute', opacity: 0.45 },
})
