import { Children, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { RADIUS, useTheme } from './theme'

/** The padding of a card, and of each row in a `RowGroup`. */
export const CARD_PADDING = 14

export function Card({ style, ...props }: ViewProps): ReactNode {
  const theme = useTheme()
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: theme.card }, style]}
    />
  )
}

/** A card of rows that bring their own padding, with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme()
  const divider = (
    <View style={[styles.divider, { backgroundColor: theme.border }]} />
  )
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && divider}
          {row}
        </>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: CARD_PADDING },
  group: { padding: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: CARD_PADDING },
})
