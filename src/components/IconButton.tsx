import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, type IconName } from './Icon'
import { MIN_TARGET_SIZE } from './theme'
import { Touchable } from './Touchable'

interface IconButtonProps {
  icon: IconName
  /** What TalkBack reads. */
  label: string
  onPress: () => void
  color?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TARGET_SIZE / 2,
  },
})
