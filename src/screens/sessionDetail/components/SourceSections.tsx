import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { AppIcon } from '@/components/AppIcon'
import { AppNamesNotice } from '@/components/AppNamesNotice'
import { Card, RowGroup } from '@/components/Card'
import { LinkRow, Row } from '@/components/Row'
import { Section } from '@/components/Section'
import { ThemedText } from '@/components/ThemedText'
import { getAppLabel, getForegroundLabel } from '@/features/apps/appLabel'
import type { AndroidRecordStatus } from '@/features/history/sessionDetail'
import { useAppsStore, useLocalizer } from '@/services/runtimeContext'
import type { MicSession } from '@/types/session'

const ICON_SIZE = 36

function CandidateRow({ packageName }: { packageName: string }): ReactNode {
  const { t } = useLocalizer()
  const navigation = useNavigation()
  const apps = useAppsStore((snapshot) => snapshot.apps)
  const rowProps = {
    title: getAppLabel(apps, packageName),
    leading: <AppIcon packageName={packageName} size={ICON_SIZE} />,
  }
  return apps.has(packageName) ? (
    <LinkRow
      {...rowProps}
      description={t('session.candidates.description')}
      onPress={() => navigation.navigate('AppDetail', { packageName })}
    />
  ) : (
    <Row {...rowProps} description={t('session.candidates.uninstalled')} />
  )
}

export function CandidatesSection({
  session: { candidatePackages },
}: {
  session: MicSession
}): ReactNode {
  const { t } = useLocalizer()
  return (
    <Section
      title={t('session.candidates.title')}
      note={
        candidatePackages.length > 0
          ? t('session.candidates.note')
          : t('session.candidates.noneNote')
      }
    >
      <RowGroup>
        {candidatePackages.map((packageName) => (
          <CandidateRow key={packageName} packageName={packageName} />
        ))}
        {candidatePackages.length === 0 && (
          <Row
            icon="search-x"
            title={t('session.candidates.noneTitle')}
            description={t('session.candidates.noneDescription')}
          />
        )}
      </RowGroup>
    </Section>
  )
}

export function ForegroundSection({
  session,
}: {
  session: MicSession
}): ReactNode {
  const { t } = useLocalizer()
  const label = useAppsStore(({ apps }) => getForegroundLabel(apps, session))
  if (label === null) return null
  return (
    <Section
      title={t('session.foreground.title')}
      note={t('session.foreground.note')}
    >
      <RowGroup>
        <Row
          title={label}
          description={t('common.foregroundNotConfirmed')}
          leading={
            <AppIcon packageName={session.foregroundPackage} size={ICON_SIZE} />
          }
        />
      </RowGroup>
    </Section>
  )
}

export function AndroidRecordSection({
  status,
  startedAt,
  nowMs,
}: {
  status: AndroidRecordStatus
  startedAt: string
  nowMs: number
}): ReactNode {
  const { t, formatTime, formatDay } = useLocalizer()
  return (
    <Section title={t('session.androidRecord.title')}>
      <Card>
        <ThemedText variant="paragraph">
          {t(`session.androidRecord.${status}`, {
            time: formatTime(startedAt),
            day: formatDay(startedAt, nowMs),
          })}
        </ThemedText>
      </Card>
      <AppNamesNotice text={t('session.namesNotice')} />
    </Section>
  )
}
