import type { ReactNode } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, type IconName } from './Icon'
import { RADIUS, useTheme, type Theme, type Tone } from './theme'
import { ThemedText } from './ThemedText'
import { Touchable } from './Touchable'

type ButtonVariant = 'filled' | 'tinted' | 'text'

interface ButtonProps {
  title: string
  onPress: () => void
  variant?: ButtonVariant
  tone?: Tone
  icon?: IconName
  /** Marks a button that leaves the app. */
  isExternal?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

function getButtonColors(
  theme: Theme,
  variant: ButtonVariant,
  tone: Tone,
  isDisabled: boolean
): { backgroundColor: string; color: string } {
  const { accent, surface } = theme[tone]
  if (variant === 'text') {
    const color = isDisabled ? theme.control : accent
    return { backgroundColor: 'transparent', color }
  }
  if (isDisabled) return { backgroundColor: theme.card, color: theme.control }
  return variant === 'filled'
    ? { backgroundColor: accent, color: theme.onAccent }
    : { backgroundColor: surface, color: accent }
}

export function Button({
  title,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isExternal = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme()
  const { backgroundColor, color } = getButtonColors(
    theme,
    variant,
    tone,
    isDisabled
  )
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <ThemedText
        variant="action"
        color={color}
        isCentered
        style={styles.title}
      >
        {title}
      </ThemedText>
      {isExternal && <Icon name="external-link" size={16} color={color} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  title: { flexShrink: 1 },
})
