import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { useTheme } from './theme'
import { ThemedText } from './ThemedText'
import { Touchable } from './Touchable'

interface ChipProps {
  title: string
  isSelected: boolean
  onPress: () => void
  /** What TalkBack reads, when `title` is abbreviated. */
  label?: string
  /** A chip with a trailing icon opens a menu; any other is a radio button. */
  trailingIcon?: IconName
}

/** The pill is lower than its touch target. */
export function Chip({
  title,
  isSelected,
  onPress,
  label,
  trailingIcon,
}: ChipProps): ReactNode {
  const theme = useTheme()
  const { accent, surface } = theme.primary
  const color = isSelected ? accent : theme.textMuted
  return (
    <Touchable
      role={trailingIcon ? 'button' : 'radio'}
      aria-checked={trailingIcon ? undefined : isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isSelected
            ? { backgroundColor: surface, borderColor: accent }
            : { borderColor: theme.border },
        ]}
      >
        <ThemedText
          variant="detailLabel"
          color={color}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </ThemedText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 200, borderRadius: 24 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: 24,
  },
  title: { flexShrink: 1 },
})
