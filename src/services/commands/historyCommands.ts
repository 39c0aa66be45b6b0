import { deriveLastSeenTimes } from '@/features/apps/appEntries'
import type { GuardState } from '@/features/guard/guardState'
import {
  clearHistoryTraces,
  confirmOpenSessionApp,
  resetState,
} from '@/features/guard/historyRules'
import type { Transition } from '@/features/guard/transition'
import type { ClosedSession } from '@/types/session'
import { runAll } from '@/utils/runAll'
import { createHistoryExporter } from '../runtime/historyExporter'
import { createHistoryLoader } from '../runtime/historyLoader'
import type { GuardCommands } from '../runtimeTypes'
import type { RemovedRecord } from '../storage/pagedRepository'
import {
  runCommand,
  runStateCommand,
  type CommandContext,
} from './commandContext'

type HistoryCommands = Pick<
  GuardCommands,
  | 'loadHistory'
  | 'deleteSessions'
  | 'undoDeleteSessions'
  | 'confirmSessionApp'
  | 'clearHistory'
  | 'exportHistory'
  | 'resetAllData'
>

export function createHistoryCommands(
  context: CommandContext
): HistoryCommands {
  const { platform, stores, repository, outbox, processInput } = context
  const { sessions, intervals } = repository
  const loadHistory = createHistoryLoader(context)
  let lastDeletion: RemovedRecord<ClosedSession>[] = []

  function refreshLastSeenTimes(state: GuardState): Transition {
    if (stores.history.getState().loadStatus !== 'loaded') return { state }
    const apps = deriveLastSeenTimes(state.apps, [
      ...sessions.getLoadedPages().flat(),
      ...state.openRecordings.map(({ session }) => session),
    ])
    return { state: { ...state, apps } }
  }

  async function clearRecords(): Promise<void> {
    // Both reads precede both deletions, so a failed read deletes nothing.
    await sessions.readPageNumbers()
    await intervals.clear()
    await sessions.clear()
    lastDeletion = []
    outbox.cancelAlerts()
  }

  return {
    loadHistory,
    async deleteSessions(sessionIds) {
      await loadHistory()
      await runStateCommand(context, (state) => {
        lastDeletion = sessions.remove(new Set(sessionIds))
        return refreshLastSeenTimes(state)
      })
    },
    undoDeleteSessions: () =>
      runStateCommand(context, async (state) => {
        await sessions.restore(lastDeletion)
        lastDeletion = []
        return refreshLastSeenTimes(state)
      }),
    async confirmSessionApp(sessionId, packageName) {
      await loadHistory()
      await runStateCommand(context, (state) => {
        sessions.update(sessionId, { userConfirmedPackage: packageName })
        return { state: confirmOpenSessionApp(state, sessionId, packageName) }
      })
    },
    clearHistory: () =>
      runCommand(context, async () => {
        await processInput(async (state, { now }) => {
          await clearRecords()
          return { state: clearHistoryTraces(state, now) }
        })
        await platform.exportFile.delete()
      }),
    resetAllData: () =>
      runCommand(context, async () => {
        await processInput(async (state) => {
          await clearRecords()
          return { state: resetState(state) }
        })
        await runAll([
          () => platform.bridge.clearNativeData(),
          () => platform.exportFile.delete(),
        ])
      }),
    exportHistory: createHistoryExporter(context, async () => {
      await processInput()
      await loadHistory()
    }),
  }
}
