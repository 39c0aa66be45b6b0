import { useEffect } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useCommands, useHistoryStore } from '@/services/runtimeContext'
import type { HistorySnapshot } from '@/services/stores'

/** The stored history, which is loaded when the first screen needs it. */
export function useHistory(): Omit<HistorySnapshot, 'exportProgress'> {
  const { loadHistory } = useCommands()
  useEffect(() => void loadHistory(), [loadHistory])
  return useHistoryStore(
    useShallow(({ loadStatus, sessionPages, intervalPages }) => ({
      loadStatus,
      sessionPages,
      intervalPages,
    }))
  )
}
