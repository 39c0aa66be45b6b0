import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppIcon } from '@/components/AppIcon'
import { CARD_PADDING } from '@/components/Card'
import { ForegroundLine } from '@/components/ForegroundLine'
import { Icon } from '@/components/Icon'
import { SessionTag } from '@/components/SessionTag'
import { GAP, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useHasLargeText } from '@/components/useHasLargeText'
import { getAppLabel, getForegroundLabel } from '@/features/apps/appLabel'
import { getSessionBadge } from '@/features/sessions/sessionBadge'
import { useAppsStore, useLocalizer } from '@/services/runtimeContext'
import type { OpenRecording } from '@/types/session'
import { ElapsedTime } from './ElapsedTime'

export function OpenSessionRow({
  recording: { session, start, isSilenced },
}: {
  recording: OpenRecording
}): ReactNode {
  const { t, formatTime } = useLocalizer()
  const theme = useTheme()
  const navigation = useNavigation()
  const hasLargeText = useHasLargeText()
  const apps = useAppsStore((snapshot) => snapshot.apps)
  const { attributedPackage } = session
  const badge = getSessionBadge(session)
  // The foreground app adds nothing when Android reported that same app.
  const foregroundLabel =
    session.foregroundPackage === attributedPackage
      ? null
      : getForegroundLabel(apps, session)
  const elapsedTime = (
    <ElapsedTime
      start={start}
      color={theme[isSilenced ? 'primary' : 'danger'].accent}
    />
  )

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId: session.id })
      }
      style={styles.row}
    >
      <View style={styles.summary}>
        <AppIcon packageName={attributedPackage} />
        <View style={styles.texts}>
          <ThemedText variant="label" numberOfLines={2}>
            {attributedPackage === null
              ? t('common.unknownApp')
              : getAppLabel(apps, attributedPackage)}
          </ThemedText>
          <View style={styles.startLine}>
            <ThemedText variant="detail" isTabular>
              {t('status.session.started', {
                time: formatTime(session.startedAt),
              })}
            </ThemedText>
            {badge !== 'alerted' && <SessionTag badge={badge} />}
          </View>
          {hasLargeText && elapsedTime}
        </View>
        <View style={styles.trailing}>
          {!hasLargeText && elapsedTime}
          <Icon name="chevron-right" size={18} />
        </View>
      </View>
      {(foregroundLabel !== null || isSilenced) && (
        <View style={styles.notes}>
          {foregroundLabel !== null && (
            <ForegroundLine label={foregroundLabel} />
          )}
          {isSilenced && (
            <ThemedText variant="detail">
              {t('status.session.silenced')}
            </ThemedText>
          )}
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { gap: 10, padding: CARD_PADDING },
  summary: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  texts: { flex: 1, gap: 1 },
  startLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  notes: { gap: 2 },
})
