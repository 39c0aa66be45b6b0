import { useId, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg'
import { useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useLocalizer } from '@/services/runtimeContext'

const CHART_HEIGHT = 56
const EMPTY_BAR_HEIGHT = 3
const MIN_BAR_HEIGHT = 8
/** Keeps a single session from filling the chart's height. */
const MIN_SCALE_COUNT = 3

interface DailyChartProps {
  dailyCounts: readonly number[]
  watchedDays: readonly boolean[]
  firstDayLabel: string
}

/** Fills its parent, and hatches each of the equal columns for which `watchedDays` is false. */
function UnwatchedHatching({
  watchedDays,
}: Pick<DailyChartProps, 'watchedDays'>): ReactNode {
  const theme = useTheme()
  const patternId = useId()
  const columnPercent = 100 / watchedDays.length
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={6}
          height={6}
          patternUnits="userSpaceOnUse"
        >
          <Path
            d="M-1 1 1-1M0 6 6 0M5 7 7 5"
            stroke={theme.control}
            strokeWidth={0.7}
          />
        </Pattern>
      </Defs>
      {watchedDays.map(
        (isWatched, index) =>
          !isWatched && (
            <Rect
              key={index}
              x={`${index * columnPercent}%`}
              width={`${columnPercent}%`}
              height="100%"
              fill={`url(#${patternId})`}
            />
          )
      )}
    </Svg>
  )
}

/** Sessions per day, ending with today. A day that Guard did not watch never looks like a day without sessions. */
export function DailyChart({
  dailyCounts,
  watchedDays,
  firstDayLabel,
}: DailyChartProps): ReactNode {
  const { t } = useLocalizer()
  const theme = useTheme()
  const maxCount = Math.max(...dailyCounts)
  const heightPerSession = CHART_HEIGHT / Math.max(maxCount, MIN_SCALE_COUNT)
  const unwatchedDayCount = watchedDays.filter((isWatched) => !isWatched).length
  const label = t('apps.detail.chartLabel', {
    dayCount: dailyCounts.length,
    activeDayCount: dailyCounts.filter((count) => count > 0).length,
    maxCount,
    unwatchedDayCount,
  })

  function renderBar(count: number, index: number): ReactNode {
    if (count === 0 && !watchedDays[index]) return null
    const fill =
      count === 0
        ? { height: EMPTY_BAR_HEIGHT, backgroundColor: theme.border }
        : {
            height: Math.max(MIN_BAR_HEIGHT, count * heightPerSession),
            backgroundColor: theme.primary.accent,
          }
    return <View style={[styles.bar, fill]} />
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.plot}>
        <UnwatchedHatching watchedDays={watchedDays} />
        {dailyCounts.map((count, index) => (
          <View key={index} style={styles.column}>
            {renderBar(count, index)}
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        <ThemedText variant="caption">{firstDayLabel}</ThemedText>
        <ThemedText variant="caption">{t('time.today')}</ThemedText>
      </View>
      <View style={styles.legend}>
        {maxCount > 0 && (
          <View style={styles.legendItem}>
            <View
              style={[styles.swatch, { backgroundColor: theme.primary.accent }]}
            />
            <ThemedText variant="caption">
              {t('apps.detail.chartMaximum', { maxCount })}
            </ThemedText>
          </View>
        )}
        {unwatchedDayCount > 0 && (
          <View style={styles.legendItem}>
            <View style={styles.swatch}>
              <UnwatchedHatching watchedDays={[false]} />
            </View>
            <ThemedText variant="caption">
              {t('apps.detail.notWatched')}
            </ThemedText>
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  plot: { flexDirection: 'row', height: CHART_HEIGHT },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '64%', borderRadius: 3 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 11, height: 11, borderRadius: 3, overflow: 'hidden' },
})
