import type { ReactNode } from 'react'
import { RowGroup } from '@/components/Card'
import { Row } from '@/components/Row'
import { useGuardStore, useLocalizer } from '@/services/runtimeContext'
import { OpenSessionRow } from './OpenSessionRow'

/** Everything that has the microphone open now. */
export function OpenSessions(): ReactNode {
  const { t } = useLocalizer()
  const recordings = useGuardStore(({ openRecordings }) => openRecordings)
  const hasPhoneCall = useGuardStore(
    ({ badge, guardStatus }) =>
      badge === 'inUse' && guardStatus?.isPhoneCallActive === true
  )
  if (recordings.length === 0 && !hasPhoneCall) return null
  return (
    <RowGroup>
      {hasPhoneCall && (
        <Row
          icon="phone"
          title={t('notifications.guard.phoneCall')}
          description={t('status.session.phoneCallNote')}
        />
      )}
      {recordings.map((recording) => (
        <OpenSessionRow key={recording.sessionKey} recording={recording} />
      ))}
    </RowGroup>
  )
}
