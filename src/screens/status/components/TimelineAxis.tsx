import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ThemedText } from '@/components/ThemedText'
import { useHasLargeText } from '@/components/useHasLargeText'
import { listAxisTicks } from '@/features/monitoring/timeline'
import { useLocalizer } from '@/services/runtimeContext'

const LABEL_WIDTH = 72
/** A label outside this range would leave the card or overlap "Now". */
const MIN_LABEL_POSITION = 0.07
const MAX_LABEL_POSITION = 0.78

/** With large text the hours do not fit, and only the two ends are named. */
export function TimelineAxis({ nowMs }: { nowMs: number }): ReactNode {
  const { t, formatTime } = useLocalizer()
  const hasLargeText = useHasLargeText()
  const ticks = listAxisTicks(nowMs).filter(
    ({ position }) =>
      position >= MIN_LABEL_POSITION && position <= MAX_LABEL_POSITION
  )
  return (
    <View style={styles.axis}>
      {hasLargeText ? (
        <ThemedText variant="caption">{t('status.timeline.start')}</ThemedText>
      ) : (
        ticks.map(({ epochMs, position }) => (
          <ThemedText
            key={epochMs}
            variant="caption"
            isCentered
            isTabular
            style={[styles.tick, { left: `${position * 100}%` }]}
          >
            {formatTime(epochMs)}
          </ThemedText>
        ))
      )}
      <ThemedText variant="caption" style={styles.end}>
        {t('status.timeline.now')}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
  tick: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
  end: { marginLeft: 'auto' },
})
