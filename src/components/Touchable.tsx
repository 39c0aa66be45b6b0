import type { ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { MIN_TARGET_SIZE, useTheme } from './theme'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a button of the minimum target size, with a ripple clipped to its corners. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const theme = useTheme()
  return (
    <Pressable
      role="button"
      android_ripple={{ color: theme.ripple, foreground: true }}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.9 },
})
