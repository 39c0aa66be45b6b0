import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppIcon } from '@/components/AppIcon'
import { ForegroundLine } from '@/components/ForegroundLine'
import { Icon } from '@/components/Icon'
import { SessionTag } from '@/components/SessionTag'
import { SCREEN_MARGIN, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useHasLargeText } from '@/components/useHasLargeText'
import type { SessionRowText } from '@/features/history/rowText'
import { useLocalizer } from '@/services/runtimeContext'

const ICON_SIZE = 36
const TIME_COLUMN_WIDTH = { hours24: 40, hours12: 62 }
/** The width that the rest of the row needs beside the time column, at a font scale of 1. */
const MIN_REMAINING_WIDTH = 320

/** Null when the screen is too narrow for the column; the times then go above the title. */
function useTimeColumnWidth(): number | null {
  const { uses24HourClock } = useLocalizer()
  const { width, fontScale } = useWindowDimensions()
  const columnWidth = TIME_COLUMN_WIDTH[uses24HourClock ? 'hours24' : 'hours12']
  const isFitting = (columnWidth + MIN_REMAINING_WIDTH) * fontScale <= width
  return isFitting ? columnWidth * fontScale : null
}

interface SessionRowContentProps {
  text: SessionRowText
  /** Draws a line from the folded row above in place of the app icon. */
  isNested?: boolean
  /** The last line. */
  children?: ReactNode
}

export function SessionRowContent({
  text,
  isNested = false,
  children,
}: SessionRowContentProps): ReactNode {
  const { t } = useLocalizer()
  const theme = useTheme()
  const hasLargeText = useHasLargeText()
  const timeColumnWidth = useTimeColumnWidth()

  return (
    <View style={styles.row}>
      {timeColumnWidth !== null && (
        <View style={[styles.times, { minWidth: timeColumnWidth }]}>
          <ThemedText variant="detailLabel" isTabular>
            {text.startTime}
          </ThemedText>
          {text.endTime !== null && (
            <ThemedText variant="detail" isTabular>
              {text.endTime}
            </ThemedText>
          )}
        </View>
      )}
      <View style={styles.icon}>
        {isNested ? (
          <View style={[styles.connector, { backgroundColor: theme.border }]} />
        ) : (
          <AppIcon packageName={text.packageName} size={ICON_SIZE} />
        )}
      </View>
      <View style={styles.texts}>
        {timeColumnWidth === null && (
          <ThemedText variant="detailLabel" isMuted isTabular>
            {text.timeRange}
          </ThemedText>
        )}
        <View style={hasLargeText ? styles.stackedHeader : styles.header}>
          <View style={styles.titleLine}>
            <ThemedText
              variant="label"
              numberOfLines={hasLargeText ? 2 : 1}
              style={styles.titlePart}
            >
              {text.title}
            </ThemedText>
            <ThemedText variant="detail" style={styles.titlePart}>
              {text.duration}
            </ThemedText>
          </View>
          <SessionTag badge={text.badge} />
        </View>
        {text.isNamedByUser && (
          <View style={styles.finding}>
            <Icon name="user-pen" size={14} />
            <ThemedText variant="detail">{t('history.namedByYou')}</ThemedText>
          </View>
        )}
        {text.foregroundLabel !== null && (
          <ForegroundLine label={text.foregroundLabel} />
        )}
        {text.notes.length > 0 && (
          <ThemedText variant="detail">{text.notes.join(' · ')}</ThemedText>
        )}
        {children}
      </View>
    </View>
  )
}

const ROW_PADDING = 10

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: ROW_PADDING,
  },
  times: { gap: 3, paddingTop: 2 },
  icon: { width: ICON_SIZE, alignItems: 'center', paddingTop: 3 },
  connector: {
    position: 'absolute',
    top: -ROW_PADDING,
    bottom: -ROW_PADDING,
    width: 2,
  },
  texts: { flex: 1, gap: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  stackedHeader: { alignItems: 'flex-start', gap: 4, marginBottom: 4 },
  titleLine: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingTop: 1,
  },
  titlePart: { maxWidth: '100%' },
  finding: { flexDirection: 'row', alignItems: 'center', gap: 4 },
})
