import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppNamesNotice } from '@/components/AppNamesNotice'
import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import { GAP } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useAreAppNamesReported } from '@/components/useAreAppNamesReported'
import { useHasLargeText } from '@/components/useHasLargeText'
import {
  MONTH_DAY_COUNT,
  WEEK_DAY_COUNT,
  type AppStatistics,
  type DayRange,
  type PeriodCoverage,
} from '@/features/apps/appStatistics'
import type { Localizer } from '@/i18n/createLocalizer'
import { useLocalizer } from '@/services/runtimeContext'
import { DailyChart } from './DailyChart'

interface ActivityCardProps {
  days: readonly DayRange[]
  statistics: AppStatistics
  coverage: PeriodCoverage
  nowMs: number
}

/** One sentence for each reason why the counts can be too low. */
function listCaveats(
  { t, formatDayAndTime, formatSeconds }: Localizer,
  { days, statistics, coverage, nowMs }: ActivityCardProps
): string[] {
  const { monthCount, unattributedCount } = statistics
  const { historyStart, gapSec } = coverage
  return [
    monthCount === null &&
      t('apps.detail.retentionNote', { dayCount: days.length }),
    historyStart !== null &&
      t('apps.detail.historyStartNote', {
        time: formatDayAndTime(historyStart, nowMs),
      }),
    gapSec > 0 && t('apps.detail.gapNote', { duration: formatSeconds(gapSec) }),
    unattributedCount > 0 &&
      t('apps.detail.unattributedNote', { count: unattributedCount }),
  ].filter((caveat) => caveat !== false)
}

function SessionCount({
  count,
  dayCount,
}: {
  count: number | null
  dayCount: number
}): ReactNode {
  const { t } = useLocalizer()
  const period = t('apps.detail.lastDays', { dayCount })
  const value =
    count === null
      ? t('apps.detail.notKept')
      : t('common.sessionCount', { count })
  return (
    <View
      accessible
      role="group"
      aria-label={`${period}, ${value}`}
      style={styles.count}
    >
      {count === null ? (
        <ThemedText variant="headline" isMuted>
          {value}
        </ThemedText>
      ) : (
        <ThemedText variant="display" isTabular>
          {count}
        </ThemedText>
      )}
      <ThemedText variant="detail">{period}</ThemedText>
    </View>
  )
}

export function ActivityCard(props: ActivityCardProps): ReactNode {
  const { days, statistics, coverage, nowMs } = props
  const localizer = useLocalizer()
  const { t, formatDay } = localizer
  const hasLargeText = useHasLargeText()
  const caveats = listCaveats(localizer, props)
  // Without reported names, an empty chart would read as "never recorded".
  const hasChart =
    useAreAppNamesReported() ||
    statistics.dailyCounts.some((count) => count > 0)
  return (
    <Section
      title={t('apps.detail.activity')}
      note={caveats.length > 0 ? caveats.join('\n') : undefined}
    >
      <Card style={styles.card}>
        <View style={hasLargeText ? styles.countColumn : styles.countRow}>
          <SessionCount
            count={statistics.weekCount}
            dayCount={WEEK_DAY_COUNT}
          />
          <SessionCount
            count={statistics.monthCount}
            dayCount={MONTH_DAY_COUNT}
          />
        </View>
        {hasChart && (
          <DailyChart
            dailyCounts={statistics.dailyCounts}
            watchedDays={coverage.watchedDays}
            firstDayLabel={formatDay(days[0]?.start ?? nowMs, nowMs)}
          />
        )}
        <AppNamesNotice text={t('apps.detail.namesNotice')} />
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  countRow: { flexDirection: 'row', gap: GAP },
  countColumn: { gap: GAP },
  count: { flexGrow: 1, minWidth: '46%', justifyContent: 'flex-end' },
})
