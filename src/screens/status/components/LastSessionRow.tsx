import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { RowGroup } from '@/components/Card'
import { LinkRow } from '@/components/Row'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import { useHistory } from '@/components/useHistory'
import { useGuardStore, useLocalizer } from '@/services/runtimeContext'
import { MINUTE_MS } from '@/utils/time'

/** A short recording has usually ended by the time its alert brings the user here. */
export function LastSessionRow(): ReactNode {
  const { t, formatDayAndTime, formatSeconds } = useLocalizer()
  const navigation = useNavigation()
  const { epochMs } = useCurrentMoment(MINUTE_MS)
  const { sessionPages } = useHistory()
  // Deleting sessions can leave a page empty.
  const session = sessionPages
    .filter((page) => page.length > 0)
    .at(-1)
    ?.at(-1)
  const hasOpenSession = useGuardStore(
    ({ openRecordings }) => openRecordings.length > 0
  )
  if (!session || hasOpenSession) return null

  const details = [
    formatDayAndTime(session.startedAt, epochMs),
    session.lockResult === 'silenced'
      ? t('common.badge.blocked')
      : formatSeconds(session.durationSec),
  ]
  return (
    <RowGroup>
      <LinkRow
        icon="history"
        title={t('status.session.last')}
        description={details.join(' · ')}
        onPress={() =>
          navigation.navigate('SessionDetail', { sessionId: session.id })
        }
      />
    </RowGroup>
  )
}
