import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg'
import { RADIUS, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import {
  widenSpans,
  type SpanKind,
  type Timeline,
} from '@/features/monitoring/timeline'
import { useLocalizer } from '@/services/runtimeContext'
import { DAY_MS, MINUTE_MS } from '@/utils/time'

/** About 3 dp. Watched and locked time is never widened, since that would overstate the protection. */
const MIN_VISIBLE_MS = 12 * MINUTE_MS

/** From the bottom layer to the top. */
const LAYERS: readonly { kind: SpanKind; minLengthMs: number }[] = [
  { kind: 'watched', minLengthMs: 0 },
  { kind: 'locked', minLengthMs: 0 },
  { kind: 'gap', minLengthMs: MIN_VISIBLE_MS },
  { kind: 'blocked', minLengthMs: MIN_VISIBLE_MS },
  { kind: 'used', minLengthMs: MIN_VISIBLE_MS },
]

/** A tone's accent over its surface. */
const TINTS = {
  watched: { tone: 'success', accentOpacity: 0.12 },
  locked: { tone: 'primary', accentOpacity: 0.3 },
  blocked: { tone: 'primary', accentOpacity: 1 },
  used: { tone: 'danger', accentOpacity: 1 },
} as const

const LEGEND_ORDER: readonly SpanKind[] = [
  'used',
  'blocked',
  'locked',
  'watched',
  'gap',
]
/** More entries than this do not fit on one line, and form columns. */
const MAX_INLINE_ENTRY_COUNT = 4

type FillKind = SpanKind | 'noData'

/** Fills its parent. Every fill is opaque, so a layer hides those below it. */
function SpanFill({ kind }: { kind: FillKind }): ReactNode {
  const theme = useTheme()
  if (kind === 'gap') {
    return (
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id="hatch"
            width={5}
            height={5}
            patternUnits="userSpaceOnUse"
          >
            <Path d="M-1 1L1-1M0 5L5 0M4 6L6 4" stroke={theme.textMuted} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={theme.card} />
        <Rect width="100%" height="100%" fill="url(#hatch)" />
      </Svg>
    )
  }
  if (kind === 'noData') {
    return <View style={[styles.fill, { backgroundColor: theme.border }]} />
  }
  const { tone, accentOpacity } = TINTS[kind]
  const { accent, surface } = theme[tone]
  return (
    <View style={[styles.fill, { backgroundColor: surface }]}>
      <View
        style={[
          styles.fill,
          { backgroundColor: accent, opacity: accentOpacity },
        ]}
      />
    </View>
  )
}

interface TimelineProps {
  /** Null while it loads. */
  timeline: Timeline | null
}

export function TimelineStrip({ timeline }: TimelineProps): ReactNode {
  return (
    <View style={styles.strip}>
      <SpanFill kind="noData" />
      {LAYERS.flatMap(({ kind, minLengthMs }) =>
        widenSpans(timeline?.spans[kind] ?? [], minLengthMs).map(
          ({ startMs, endMs }, index) => (
            <View
              key={`${kind}-${index}`}
              style={[
                styles.span,
                {
                  left: `${(startMs / DAY_MS) * 100}%`,
                  width: `${((endMs - startMs) / DAY_MS) * 100}%`,
                },
              ]}
            >
              <SpanFill kind={kind} />
            </View>
          )
        )
      )}
    </View>
  )
}

/** Names only what the strip shows. */
export function TimelineLegend({ timeline }: TimelineProps): ReactNode {
  const { t } = useLocalizer()
  const kinds: FillKind[] = LEGEND_ORDER.filter(
    (kind) => timeline && timeline.spans[kind].length > 0
  )
  if (timeline?.hasTimeWithoutData) kinds.push('noData')
  const hasColumns = kinds.length > MAX_INLINE_ENTRY_COUNT
  return (
    <View style={styles.legend}>
      {kinds.map((kind) => (
        <View key={kind} style={[styles.entry, hasColumns && styles.column]}>
          <View style={styles.swatch}>
            <SpanFill kind={kind} />
          </View>
          <ThemedText variant="caption">
            {t(`status.timeline.legend.${kind}`)}
          </ThemedText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { height: 32, borderRadius: RADIUS.tag, overflow: 'hidden' },
  span: { position: 'absolute', top: 0, bottom: 0 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: 16,
    columnGap: 10,
    rowGap: 4,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  column: { minWidth: '30%' },
  swatch: { width: 10, height: 10, borderRadius: 3, overflow: 'hidden' },
})
