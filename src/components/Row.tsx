import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CARD_PADDING } from './Card'
import { Icon, type IconName } from './Icon'
import { GAP, useTheme, type Tone } from './theme'
import { ThemedText } from './ThemedText'
import { Touchable, type TouchableProps } from './Touchable'

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string
  description?: string
  icon?: IconName
  /** Takes the position of `icon`. */
  leading?: ReactNode
  trailing?: ReactNode
  /** Colours the title and the icon. */
  tone?: Tone
  onPress?: () => void
}

/** A row of a `RowGroup`; a button when it has `onPress`. */
export function Row({
  title,
  description,
  icon,
  leading,
  trailing,
  tone,
  ...touchableProps
}: RowProps): ReactNode {
  const theme = useTheme()
  const color = tone && theme[tone].accent
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <ThemedText variant="label" color={color}>
          {title}
        </ThemedText>
        {description !== undefined && (
          <ThemedText variant="detail">{description}</ThemedText>
        )}
      </View>
      {trailing}
    </>
  )
  return touchableProps.onPress ? (
    <Touchable
      {...touchableProps}
      style={[styles.row, touchableProps.disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  )
}

interface LinkRowProps extends RowProps {
  /** Marks a row that leaves the app. */
  isExternal?: boolean
}

/** A row that opens another screen. */
export function LinkRow({
  isExternal = false,
  trailing,
  ...rowProps
}: LinkRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      trailing={
        <>
          {trailing}
          <Icon
            name={isExternal ? 'external-link' : 'chevron-right'}
            size={18}
          />
        </>
      }
    />
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  texts: { flex: 1, gap: 1 },
  disabled: { opacity: 0.5 },
})
