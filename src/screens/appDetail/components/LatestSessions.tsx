import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CARD_PADDING, RowGroup } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Row'
import { Section } from '@/components/Section'
import { SessionTag } from '@/components/SessionTag'
import { useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { getSessionBadge } from '@/features/sessions/sessionBadge'
import { useLocalizer } from '@/services/runtimeContext'
import type { MicSession } from '@/types/session'

/** The badge moves below the time when it does not fit beside it. */
function SessionRow({
  session,
  nowMs,
}: {
  session: MicSession
  nowMs: number
}): ReactNode {
  const { t, formatDayAndTime, formatSeconds } = useLocalizer()
  const theme = useTheme()
  const navigation = useNavigation()
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId: session.id })
      }
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={styles.texts}>
          <ThemedText variant="label" isTabular>
            {formatDayAndTime(session.startedAt, nowMs)}
          </ThemedText>
          {session.endedAt === null ? (
            <ThemedText variant="detailLabel" color={theme.danger.accent}>
              {t('apps.detail.inProgress')}
            </ThemedText>
          ) : (
            <ThemedText variant="detail" isTabular>
              {formatSeconds(session.durationSec)}
            </ThemedText>
          )}
        </View>
        <SessionTag badge={getSessionBadge(session)} />
      </View>
      <Icon name="chevron-right" size={18} />
    </Touchable>
  )
}

interface LatestSessionsProps {
  sessions: readonly MicSession[]
  nowMs: number
}

export function LatestSessions({
  sessions,
  nowMs,
}: LatestSessionsProps): ReactNode {
  const { t } = useLocalizer()
  return (
    <Section title={t('apps.detail.latestSessions')}>
      <RowGroup>
        {sessions.length === 0 ? (
          <Row
            icon="history"
            title={t('apps.noSession')}
            description={t('apps.detail.noSessionDescription')}
          />
        ) : (
          sessions.map((session) => (
            <SessionRow key={session.id} session={session} nowMs={nowMs} />
          ))
        )}
      </RowGroup>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 9,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  texts: { maxWidth: '100%', gap: 1 },
})
