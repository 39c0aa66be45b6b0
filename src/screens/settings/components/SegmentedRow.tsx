import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CARD_PADDING } from '@/components/Card'
import type { IconName } from '@/components/Icon'
import { Row } from '@/components/Row'
import { RADIUS, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useHasLargeText } from '@/components/useHasLargeText'
import { useDependencies } from '@/services/runtimeContext'

const SEGMENT_INSET = 4

interface SegmentedRowProps<Option> {
  icon: IconName
  title: string
  options: readonly Option[]
  selectedOption: Option | null
  formatOption: (option: Option) => string
  onSelect: (option: Option) => void
}

/** A titled radio group, drawn as one track of segments. */
export function SegmentedRow<Option extends number>({
  icon,
  title,
  options,
  selectedOption,
  formatOption,
  onSelect,
}: SegmentedRowProps<Option>): ReactNode {
  const theme = useTheme()
  const { screenPlatform } = useDependencies()
  const hasLargeText = useHasLargeText()
  return (
    <View>
      <Row icon={icon} title={title} />
      <View
        role="radiogroup"
        aria-label={title}
        style={[styles.track, { backgroundColor: theme.background }]}
      >
        {options.map((option) => {
          const isSelected = option === selectedOption
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                screenPlatform.playHaptic('selection')
                onSelect(option)
              }}
              style={[styles.target, hasLargeText && styles.halfWidth]}
            >
              <View
                style={[
                  styles.segment,
                  isSelected && { backgroundColor: theme.primary.accent },
                ]}
              >
                <ThemedText
                  variant="label"
                  color={isSelected ? theme.onAccent : theme.textMuted}
                  isCentered
                >
                  {formatOption(option)}
                </ThemedText>
              </View>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: CARD_PADDING,
    marginBottom: CARD_PADDING,
    borderRadius: RADIUS.button + SEGMENT_INSET,
  },
  target: {
    flexGrow: 1,
    flexBasis: 0,
    padding: SEGMENT_INSET,
    borderRadius: RADIUS.button + SEGMENT_INSET,
  },
  halfWidth: { flexBasis: '45%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
})
