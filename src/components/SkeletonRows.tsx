import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLocalizer } from '@/services/runtimeContext'
import { GAP, RADIUS, useTheme } from './theme'

/** The loading state of a list. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useLocalizer()
  const fill = { backgroundColor: useTheme().neutral.surface }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { opacity: 1 - index / rowCount }]}
        >
          <View style={[styles.icon, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine, fill]} />
            <View style={[styles.line, fill]} />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: GAP,
  },
  icon: { width: 40, height: 40, borderRadius: 11 },
  lines: { flex: 1, gap: 8 },
  line: { width: '75%', height: 12, borderRadius: RADIUS.tag },
  shortLine: { width: '45%' },
})
