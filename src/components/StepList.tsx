import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RowGroup } from './Card'
import { Row } from './Row'
import { RADIUS, useTheme } from './theme'
import { ThemedText } from './ThemedText'

interface StepListProps {
  steps: readonly { title: string; description: string }[]
}

/** Numbered instructions for Android's own settings. */
export function StepList({ steps }: StepListProps): ReactNode {
  const { accent, surface } = useTheme().primary
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <Row
          key={step.title}
          {...step}
          leading={
            <View style={[styles.number, { backgroundColor: surface }]}>
              <ThemedText variant="detailLabel" color={accent} isCentered>
                {index + 1}
              </ThemedText>
            </View>
          }
        />
      ))}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  number: {
    alignSelf: 'flex-start',
    minWidth: 24,
    padding: 3,
    borderRadius: RADIUS.card,
  },
})
