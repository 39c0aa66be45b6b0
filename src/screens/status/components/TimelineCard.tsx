import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { CARD_PADDING } from '@/components/Card'
import { RADIUS, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import { useHistory } from '@/components/useHistory'
import { buildTimeline, isWindowLoaded } from '@/features/monitoring/timeline'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import { MINUTE_MS } from '@/utils/time'
import { describeTimeline, formatTimelineTotals } from '../timelineText'
import { TimelineAxis } from './TimelineAxis'
import { TimelineLegend, TimelineStrip } from './TimelineStrip'

export function TimelineCard(): ReactNode {
  const localizer = useLocalizer()
  const { t } = localizer
  const theme = useTheme()
  const navigation = useNavigation()
  const { loadHistory } = useCommands()
  const { epochMs } = useCurrentMoment(MINUTE_MS)
  const { loadStatus, ...pages } = useHistory()
  const openIntervals = useGuardStore((snapshot) => snapshot.openIntervals)
  const openRecordings = useGuardStore((snapshot) => snapshot.openRecordings)

  const openSessions = openRecordings.map(({ session }) => session)
  const records = { ...pages, openIntervals, openSessions }
  // A partly loaded window would look like a quiet period.
  const timeline =
    loadStatus === 'loaded' || isWindowLoaded(records, epochMs)
      ? buildTimeline(records, epochMs)
      : null

  if (timeline === null && loadStatus === 'failed') {
    return (
      <Banner
        tone="neutral"
        icon="circle-alert"
        title={t('status.timeline.failed')}
        description={t('status.timeline.failedNote')}
        actions={[
          { title: t('common.tryAgain'), onPress: () => void loadHistory() },
        ]}
      />
    )
  }
  return (
    <Touchable
      aria-busy={timeline === null}
      onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
      style={[styles.card, { backgroundColor: theme.card }]}
    >
      <View style={styles.heading}>
        <ThemedText variant="label">{t('status.timeline.title')}</ThemedText>
        <ThemedText variant="detail" isTabular>
          {timeline
            ? formatTimelineTotals(localizer, timeline)
            : t('common.loading')}
        </ThemedText>
      </View>
      <View
        role="img"
        aria-label={
          timeline
            ? describeTimeline(localizer, timeline)
            : t('status.timeline.loading')
        }
      >
        <View aria-hidden style={styles.figure}>
          <View style={styles.chart}>
            <TimelineStrip timeline={timeline} />
            <TimelineAxis nowMs={epochMs} />
          </View>
          <TimelineLegend timeline={timeline} />
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: CARD_PADDING, borderRadius: RADIUS.card },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  figure: { gap: 10 },
  chart: { gap: 4 },
})
