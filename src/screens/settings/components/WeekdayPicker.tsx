import { useRef, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { CARD_PADDING } from '@/components/Card'
import { MIN_TARGET_SIZE, SCREEN_MARGIN, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useHasLargeText } from '@/components/useHasLargeText'
import { toggleScheduleDay, WEEKDAYS } from '@/features/settings/scheduleDays'
import {
  useCommands,
  useDependencies,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'

/** The distance from a day's pill to the edge of its touch target. */
const PILL_INSET = 4
const ROW_PADDING = CARD_PADDING - PILL_INSET
const SINGLE_ROW_MIN_WIDTH =
  WEEKDAYS.length * MIN_TARGET_SIZE + 2 * (SCREEN_MARGIN + ROW_PADDING)
const ABBREVIATION_LENGTH = 3

/** Each toggle builds on the previous one, also while that one is not yet published to the store. */
function useDayToggle(
  scheduleDays: number[]
): (dayIndex: number) => Promise<void> {
  const { updateSettings } = useCommands()
  const pendingDaysRef = useRef<number[] | null>(null)
  return async (dayIndex) => {
    const days = toggleScheduleDay(
      pendingDaysRef.current ?? scheduleDays,
      dayIndex
    )
    pendingDaysRef.current = days
    await updateSettings({ scheduleDays: days })
    if (pendingDaysRef.current === days) pendingDaysRef.current = null
  }
}

/** One row of initials, or rows of abbreviations where seven targets do not fit. */
export function WeekdayPicker(): ReactNode {
  const { t, formatWeekday } = useLocalizer()
  const { screenPlatform } = useDependencies()
  const theme = useTheme()
  const scheduleDays = useGuardStore(({ settings }) => settings.scheduleDays)
  const toggleDay = useDayToggle(scheduleDays)
  const { width } = useWindowDimensions()
  const hasLargeText = useHasLargeText()
  const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH && !hasLargeText
  const wrappedStyle = hasLargeText ? styles.thirdWidth : styles.quarterWidth

  return (
    <View
      role="group"
      aria-label={t('settings.autoLock.weekdays')}
      style={styles.days}
    >
      {WEEKDAYS.map((dayIndex) => {
        const isSelected = scheduleDays.includes(dayIndex)
        const name = formatWeekday(dayIndex, 'wide')
        const backgroundColor = isSelected
          ? theme.primary.accent
          : theme.background
        return (
          <Touchable
            key={dayIndex}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={name}
            onPress={() => {
              screenPlatform.playHaptic('selection')
              void toggleDay(dayIndex)
            }}
            style={[styles.target, !isSingleRow && wrappedStyle]}
          >
            <View style={[styles.pill, { backgroundColor }]}>
              <ThemedText
                variant="label"
                color={isSelected ? theme.onAccent : theme.textMuted}
                isCentered
              >
                {isSingleRow
                  ? formatWeekday(dayIndex, 'narrow')
                  : name.slice(0, ABBREVIATION_LENGTH)}
              </ThemedText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: 8,
    paddingBottom: ROW_PADDING,
    paddingHorizontal: ROW_PADDING,
  },
  target: {
    flexGrow: 1,
    flexBasis: 0,
    padding: PILL_INSET,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  quarterWidth: { flexGrow: 0, flexBasis: '24.9%' },
  thirdWidth: { flexGrow: 0, flexBasis: '33.3%' },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
})
