import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import type { SessionGroup } from '@/features/history/sessionSummary'
import { useDependencies } from '@/services/runtimeContext'

interface SessionDeletion {
  /** The sessions that `undoDeletion` would restore. */
  deletedSessions: SessionGroup | null
  /** Resolves to whether the sessions were deleted. */
  deleteSessions: (sessions: SessionGroup) => Promise<boolean>
  undoDeletion: () => void
  dismissUndo: () => void
}

/** Deletes sessions and offers Undo for the latest deletion, until the screen loses focus. */
export function useSessionDeletion(): SessionDeletion {
  const { commands, stores } = useDependencies().runtime
  const [deletedSessions, setDeletedSessions] = useState<SessionGroup | null>(
    null
  )
  const dismissUndo = useCallback(() => setDeletedSessions(null), [])
  useFocusEffect(useCallback(() => dismissUndo, [dismissUndo]))

  const deleteSessions = useCallback(
    async (sessions: SessionGroup) => {
      await commands.deleteSessions(sessions.map(({ id }) => id))
      const isDeleted = !stores.guard.getState().faults.includes('command')
      setDeletedSessions(isDeleted ? sessions : null)
      return isDeleted
    },
    [commands, stores]
  )

  function undoDeletion(): void {
    dismissUndo()
    void commands.undoDeleteSessions()
  }

  return { deletedSessions, deleteSessions, undoDeletion, dismissUndo }
}
