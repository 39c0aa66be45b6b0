import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Button } from '@/components/Button'
import { DetailScreen } from '@/components/DetailScreen'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import { getAndroidRecordStatus } from '@/features/history/sessionDetail'
import {
  useAppsStore,
  useCommands,
  useLocalizer,
  useSystemStore,
} from '@/services/runtimeContext'
import type { MicSession } from '@/types/session'
import type { Moment } from '@/types/time'
import { MINUTE_MS } from '@/utils/time'
import { DeleteSessionButton } from './DeleteSessionButton'
import { LockBanners } from './LockBanners'
import { NameAppButton } from './NameAppButton'
import { SessionFacts } from './SessionFacts'
import { SessionHeader } from './SessionHeader'
import {
  AndroidRecordSection,
  CandidatesSection,
  ForegroundSection,
} from './SourceSections'

interface SessionDetailsProps {
  session: MicSession
  /** Null once the session is closed. */
  openSince: Moment | null
}

export function SessionDetails({
  session,
  openSince,
}: SessionDetailsProps): ReactNode {
  const { t } = useLocalizer()
  const navigation = useNavigation()
  const { openSettings } = useCommands()
  const nowMs = useCurrentMoment(MINUTE_MS).epochMs
  const apiLevel = useSystemStore(
    ({ systemStatus }) => systemStatus?.apiLevel ?? null
  )
  const reportedApp = useAppsStore(({ apps }) =>
    apps.get(session.attributedPackage ?? '')
  )
  const isReported = session.attributedPackage !== null
  const recordStatus = getAndroidRecordStatus(session, apiLevel, nowMs)
  const hasRecord = recordStatus === 'available'

  const actions = (hasRecord || reportedApp || !isReported) && (
    <>
      {reportedApp && (
        <Button
          title={t('session.appDetails')}
          onPress={() =>
            navigation.navigate('AppDetail', {
              packageName: reportedApp.packageName,
            })
          }
        />
      )}
      {hasRecord && (
        <Button
          title={t('session.androidRecord.action')}
          variant={reportedApp ? 'tinted' : 'filled'}
          isExternal
          onPress={() => void openSettings('privacyDashboard')}
        />
      )}
      {!isReported && <NameAppButton session={session} />}
    </>
  )

  return (
    <DetailScreen title={t('session.title')} actions={actions}>
      <SessionHeader session={session} />
      <LockBanners session={session} />
      <SessionFacts session={session} openSince={openSince} nowMs={nowMs} />
      {!isReported && <CandidatesSection session={session} />}
      <ForegroundSection session={session} />
      {!isReported && (
        <AndroidRecordSection
          status={recordStatus}
          startedAt={session.startedAt}
          nowMs={nowMs}
        />
      )}
      {openSince === null && <DeleteSessionButton sessionId={session.id} />}
    </DetailScreen>
  )
}
