import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { formatSessionRow } from '@/features/history/rowText'
import type { SessionGroup } from '@/features/history/sessionSummary'
import { useAppsStore, useLocalizer } from '@/services/runtimeContext'
import type { ClosedSession } from '@/types/session'
import { DeletableRow } from './DeletableRow'
import { SessionRowContent } from './SessionRowContent'

type DeleteHandler = (sessions: SessionGroup) => Promise<boolean>

interface SessionRowProps {
  session: ClosedSession
  /** The row belongs to an expanded `FoldedRow`. */
  isNested: boolean
  onDelete: DeleteHandler
}

export const SessionRow = memo(function SessionRow({
  session,
  isNested,
  onDelete,
}: SessionRowProps): ReactNode {
  const localizer = useLocalizer()
  const navigation = useNavigation()
  const theme = useTheme()
  const apps = useAppsStore((snapshot) => snapshot.apps)
  const text = formatSessionRow(localizer, apps, [session])
  return (
    <DeletableRow
      key={session.id}
      aria-label={text.sentence}
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId: session.id })
      }
      onDelete={() => onDelete([session])}
      style={isNested && { backgroundColor: theme.card }}
    >
      <SessionRowContent text={text} isNested={isNested} />
    </DeletableRow>
  )
})

interface FoldedRowProps {
  sessions: SessionGroup
  isExpanded: boolean
  onChangeExpanded: (sessions: SessionGroup, isExpanded: boolean) => void
  onDelete: DeleteHandler
}

export function FoldedRow({
  sessions,
  isExpanded,
  onChangeExpanded,
  onDelete,
}: FoldedRowProps): ReactNode {
  const localizer = useLocalizer()
  const { card, primary } = useTheme()
  const apps = useAppsStore((snapshot) => snapshot.apps)
  const text = formatSessionRow(localizer, apps, sessions)
  return (
    <DeletableRow
      key={sessions[0].id}
      aria-label={text.sentence}
      aria-expanded={isExpanded}
      onPress={() => onChangeExpanded(sessions, !isExpanded)}
      onDelete={() => onDelete(sessions)}
      style={isExpanded && { backgroundColor: card }}
    >
      <SessionRowContent text={text}>
        <View style={styles.toggle}>
          <ThemedText variant="detailLabel" color={primary.accent}>
            {localizer.t('common.sessionCount', { count: sessions.length })}
          </ThemedText>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={16}
            color={primary.accent}
          />
        </View>
      </SessionRowContent>
    </DeletableRow>
  )
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 2 },
})
