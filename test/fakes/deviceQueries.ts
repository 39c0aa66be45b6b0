import { createGuardRepository } from '@/services/storage/guardRepository'
import type { GuardSnapshot } from '@/services/stores'
import type { AppEntry } from '@/types/app'
import type { LockState, StatusBadge } from '@/types/lock'
import type { MonitoringInterval } from '@/types/monitoring'
import {
  GUARD_NOTIFICATION_ID,
  type LocalNotification,
} from '@/types/notification'
import type { MicSession } from '@/types/session'
import type { SimulatedPhone } from './simulatedPhone'

type Records = Pick<GuardSnapshot, 'lock' | 'openRecordings'> & {
  closedSessions: readonly MicSession[]
  intervals: readonly MonitoringInterval[]
}

function compareStarts(
  first: { startedAt: string },
  second: { startedAt: string }
): number {
  return Date.parse(first.startedAt) - Date.parse(second.startedAt)
}

async function readStoredRecords({
  storage,
}: SimulatedPhone): Promise<Records> {
  const repository = createGuardRepository(storage)
  const { lock, openRecordings } = await repository.loadState()
  for (const list of [repository.sessions, repository.intervals]) {
    while (await list.readNextPage()) continue
  }
  return {
    lock,
    openRecordings,
    closedSessions: repository.sessions.getLoadedPages().flat(),
    intervals: repository.intervals.getLoadedPages().flat(),
  }
}

/** What the screens would show; with no loaded runtime, what is stored. */
export function createDeviceQueries(phone: SimulatedPhone) {
  function getGuardSnapshot(): GuardSnapshot | null {
    const snapshot = phone.process?.runtime.stores.guard.getState()
    return snapshot?.loadStatus === 'ready' ? snapshot : null
  }

  async function readRecords(): Promise<Records> {
    const runtime = phone.process?.runtime
    const guard = getGuardSnapshot()
    if (!runtime || !guard) return readStoredRecords(phone)
    await runtime.commands.loadHistory()
    const history = runtime.stores.history.getState()
    if (history.loadStatus !== 'loaded') return readStoredRecords(phone)
    return {
      ...guard,
      closedSessions: history.sessionPages.flat(),
      intervals: [...history.intervalPages.flat(), ...guard.openIntervals],
    }
  }

  return {
    getBadge: async (): Promise<StatusBadge> =>
      getGuardSnapshot()?.badge ?? 'guardOff',
    async getLockState(): Promise<
      Pick<LockState, 'mode' | 'tempUntil' | 'reason' | 'changedAt'>
    > {
      const { lock } = getGuardSnapshot() ?? (await readStoredRecords(phone))
      const { mode, tempUntil, reason, changedAt } = lock
      return { mode, tempUntil, reason, changedAt }
    },
    isMicrophoneHeld: async (): Promise<boolean> =>
      phone.process?.service.getCaptureStatus() === 'held',
    /** Newest first, open sessions included. */
    async listSessions(): Promise<MicSession[]> {
      const { closedSessions, openRecordings } = await readRecords()
      const openSessions = openRecordings.map(({ session }) => session)
      return [...closedSessions, ...openSessions].sort(compareStarts).reverse()
    },
    /** Oldest first. */
    listIntervals: async (
      ...kinds: MonitoringInterval['kind'][]
    ): Promise<MonitoringInterval[]> =>
      (await readRecords()).intervals
        .filter(({ kind }) => kinds.includes(kind))
        .sort(compareStarts),
    listAlerts: async (): Promise<{ title: string; body: string }[]> =>
      phone.drawer.displayedAlerts.map(({ title, body }) => ({ title, body })),
    getGuardNotification: async (): Promise<LocalNotification | undefined> =>
      phone.drawer.visibleNotifications.get(GUARD_NOTIFICATION_ID),
    getAppEntry: async (packageName: string): Promise<AppEntry | undefined> =>
      phone.process?.runtime.stores.apps.getState().apps.get(packageName),
  }
}
