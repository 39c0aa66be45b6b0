import { mapLastSeenTimes } from '@/features/apps/appEntries'
import type { GuardState } from '@/features/guard/guardState'
import {
  advanceClockReference,
  getRetentionRange,
} from '@/features/retention/retention'
import type { AlertSeries } from '@/types/guardRecords'
import type { Moment } from '@/types/time'
import type { GuardRepository } from '../storage/guardRepository'

/** Removes what is older than the retention from `repository` and from the returned state. */
export async function purgeExpiredRecords(
  repository: GuardRepository,
  state: GuardState,
  now: Moment
): Promise<GuardState> {
  const clockReference = advanceClockReference(state.clockReference, now)
  if (state.isRetentionDefaulted) return { ...state, clockReference }

  const { retentionDays } = state.settings
  const range = getRetentionRange(retentionDays, clockReference, now)
  await repository.sessions.purge(range)
  await repository.intervals.purge(range)

  const { monitoring, purgeCutoff } = state
  const isInterruptionExpired =
    monitoring.interruption !== null &&
    monitoring.interruption.endedAt < range.cutoff
  const isSeriesExpired = ({ firstStartedAt }: AlertSeries): boolean =>
    firstStartedAt < range.cutoff
  return {
    ...state,
    clockReference,
    purgeCutoff:
      range.cutoff > (purgeCutoff ?? '') ? range.cutoff : purgeCutoff,
    apps: mapLastSeenTimes(state.apps, ({ lastSeenAt }) =>
      lastSeenAt !== null && lastSeenAt < range.cutoff ? null : lastSeenAt
    ),
    alertSeries: state.alertSeries.some(isSeriesExpired)
      ? state.alertSeries.filter((series) => !isSeriesExpired(series))
      : state.alertSeries,
    monitoring: isInterruptionExpired
      ? { ...monitoring, interruption: null }
      : monitoring,
  }
}
