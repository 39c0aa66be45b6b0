import { startOfDay } from 'date-fns/startOfDay'
import { useMemo, type ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import { SkeletonRows } from '@/components/SkeletonRows'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import { useHistory } from '@/components/useHistory'
import {
  getAppStatistics,
  getPeriodCoverage,
  listPeriodDays,
} from '@/features/apps/appStatistics'
import { clipIntervals } from '@/features/monitoring/interval'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import type { HistorySnapshot } from '@/services/stores'
import { MINUTE_MS } from '@/utils/time'
import { ActivityCard } from './ActivityCard'
import { LatestSessions } from './LatestSessions'

interface LoadedActivityProps extends Pick<
  HistorySnapshot,
  'sessionPages' | 'intervalPages'
> {
  packageName: string
}

function LoadedActivity({
  packageName,
  sessionPages,
  intervalPages,
}: LoadedActivityProps): ReactNode {
  const retentionDays = useGuardStore(({ settings }) => settings.retentionDays)
  const openRecordings = useGuardStore((snapshot) => snapshot.openRecordings)
  const openIntervals = useGuardStore((snapshot) => snapshot.openIntervals)
  const purgeCutoff = useGuardStore((snapshot) => snapshot.purgeCutoff)
  const nowMs = useCurrentMoment(MINUTE_MS).epochMs
  const todayStartMs = startOfDay(nowMs).getTime()

  const days = useMemo(
    () => listPeriodDays(todayStartMs, retentionDays),
    [todayStartMs, retentionDays]
  )
  const statistics = useMemo(() => {
    const openSessions = openRecordings.map(({ session }) => session)
    return getAppStatistics(packageName, [...sessionPages, openSessions], days)
  }, [packageName, sessionPages, openRecordings, days])
  const coverage = getPeriodCoverage(
    clipIntervals([...intervalPages, openIntervals].flat(), purgeCutoff),
    days,
    nowMs
  )

  return (
    <>
      <ActivityCard
        days={days}
        statistics={statistics}
        coverage={coverage}
        nowMs={nowMs}
      />
      <LatestSessions sessions={statistics.latestSessions} nowMs={nowMs} />
    </>
  )
}

/** Displays no figure until every history page is loaded, because a partial count would look complete. */
export function AppActivity({
  packageName,
}: {
  packageName: string
}): ReactNode {
  const { t } = useLocalizer()
  const { loadHistory } = useCommands()
  const { loadStatus, ...pages } = useHistory()

  if (loadStatus === 'failed') {
    return (
      <Banner
        tone="warning"
        icon="triangle-alert"
        title={t('apps.detail.historyFailure.title')}
        description={t('apps.detail.historyFailure.description')}
        actions={[
          { title: t('common.tryAgain'), onPress: () => void loadHistory() },
        ]}
      />
    )
  }
  if (loadStatus !== 'loaded') return <SkeletonRows rowCount={4} />
  return <LoadedActivity packageName={packageName} {...pages} />
}
