import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GAP, SCREEN_MARGIN, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { formatTotals } from '@/features/history/rowText'
import type { SessionTotals } from '@/features/history/sessionSummary'
import { useLocalizer } from '@/services/runtimeContext'

interface DayHeadingProps {
  dayStartMs: number
  totals: SessionTotals
  todayMs: number
}

/** A day with gaps only has no totals, since "0 sessions" would read as a quiet day. */
export function DayHeading({
  dayStartMs,
  totals,
  todayMs,
}: DayHeadingProps): ReactNode {
  const localizer = useLocalizer()
  const theme = useTheme()
  return (
    <View
      accessible
      role="heading"
      style={[styles.heading, { borderColor: theme.border }]}
    >
      <ThemedText variant="action">
        {localizer.formatDay(dayStartMs, todayMs)}
      </ThemedText>
      {totals.sessionCount > 0 && (
        <ThemedText variant="detail" style={styles.totals}>
          {formatTotals(localizer, totals)}
        </ThemedText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 2,
    paddingTop: GAP,
    paddingBottom: 6,
    borderBottomWidth: 1,
  },
  totals: { maxWidth: '100%' },
})
