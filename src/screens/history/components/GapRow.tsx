import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { GAP, RADIUS, SCREEN_MARGIN, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useHasLargeText } from '@/components/useHasLargeText'
import { canFixGap } from '@/features/history/gapFix'
import { formatGapRow } from '@/features/history/rowText'
import { useGuardStore, useLocalizer } from '@/services/runtimeContext'
import type { MonitoringInterval } from '@/types/monitoring'

export function GapRow({ gap }: { gap: MonitoringInterval }): ReactNode {
  const localizer = useLocalizer()
  const theme = useTheme()
  const navigation = useNavigation()
  const hasLargeText = useHasLargeText()
  const startAtBoot = useGuardStore(({ settings }) => settings.startAtBoot)
  const { title, description } = formatGapRow(localizer, gap)
  const rowStyle = [styles.row, { borderColor: theme.control }]
  const canFix = canFixGap(gap, startAtBoot)

  const fixLink = canFix && (
    <ThemedText variant="label" color={theme.primary.accent}>
      {localizer.t('history.gap.fix')}
    </ThemedText>
  )
  const content = (
    <>
      <Icon name="eye-off" />
      <View style={styles.texts}>
        <ThemedText variant="detailLabel">{title}</ThemedText>
        <ThemedText variant="detail">{description}</ThemedText>
        {hasLargeText && fixLink}
      </View>
      {!hasLargeText && fixLink}
    </>
  )
  return canFix ? (
    <Touchable
      onPress={() => navigation.navigate('KeepGuardRunning')}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={rowStyle}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 6,
    paddingHorizontal: GAP,
    paddingVertical: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.button,
  },
  texts: { flex: 1, gap: 1 },
})
