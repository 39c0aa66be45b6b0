import type { MonitoringState } from '@/types/guardRecords'
import type {
  ClosedInterval,
  GapCause,
  MonitoringInterval,
} from '@/types/monitoring'
import type { ServiceStartedEvent } from '@/types/nativeEvent'
import { toIsoTime } from '@/utils/time'

export function createInterval(
  kind: MonitoringInterval['kind'],
  startedAt: string,
  cause: GapCause | null = null
): MonitoringInterval {
  const id = `${kind}@${startedAt}`
  return {
    id,
    kind,
    startedAt,
    endedAt: null,
    cause,
    isStartApproximate: false,
  }
}

/** Null when the interval has no length, so that there is nothing to store. */
export function closeInterval(
  interval: MonitoringInterval | null,
  endedAt: string
): ClosedInterval | null {
  return interval && interval.startedAt < endedAt
    ? { ...interval, endedAt }
    : null
}

/** Removes the time before `cutoff`, whose sessions are gone and which would otherwise look quiet. */
export function clipIntervals(
  intervals: readonly MonitoringInterval[],
  cutoff: string | null
): readonly MonitoringInterval[] {
  if (cutoff === null) return intervals
  return intervals
    .filter(({ endedAt }) => endedAt === null || endedAt > cutoff)
    .map((interval) =>
      interval.startedAt < cutoff
        ? { ...interval, startedAt: cutoff }
        : interval
    )
}

export function moveIntervalStart(
  interval: MonitoringInterval,
  offsetMs: number
): MonitoringInterval {
  const startedAt = toIsoTime(Date.parse(interval.startedAt) + offsetMs)
  return { ...interval, startedAt }
}

/**
 * The gap that follows an open watched interval whose service is known to be
 * gone; null when no watched interval is open. It starts at Android's first
 * exit record after the last service event, or else at that event.
 */
export function estimateUnreportedGap(
  { coverage, locked, lastServiceEvent }: MonitoringState,
  evidence: Pick<ServiceStartedEvent, 'at' | 'bootCount' | 'processExits'>
): MonitoringInterval | null {
  if (coverage?.kind !== 'watched') return null
  const lastRunningAt = toIsoTime(
    Math.max(
      Date.parse(coverage.startedAt),
      locked ? Date.parse(locked.startedAt) : -Infinity,
      lastServiceEvent?.epochMs ?? -Infinity
    )
  )
  const [exit] = evidence.processExits
    .filter(({ at }) => at >= lastRunningAt && at <= evidence.at)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
  if (exit) return createInterval('gap', exit.at, exit.reason)

  const hasRebooted =
    lastServiceEvent !== null &&
    lastServiceEvent.bootCount !== evidence.bootCount
  const cause = hasRebooted ? 'phone_off' : 'unknown'
  const gap = createInterval('gap', lastRunningAt, cause)
  return { ...gap, isStartApproximate: true }
}

/** The intervals to display now. Time after a service's unreported death is never displayed as watched. */
export function listOpenIntervals(
  monitoring: MonitoringState,
  isServiceRunning: boolean,
  bootCount: number
): MonitoringInterval[] {
  const intervals = [monitoring.coverage, monitoring.locked].filter(
    (interval) => interval !== null
  )
  const gap = isServiceRunning
    ? null
    : estimateUnreportedGap(monitoring, { at: '', bootCount, processExits: [] })
  if (gap === null) return intervals
  const endedAt = gap.startedAt
  return [...intervals.map((interval) => ({ ...interval, endedAt })), gap]
}
