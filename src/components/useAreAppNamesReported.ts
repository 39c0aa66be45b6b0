import { useSystemStore } from '@/services/runtimeContext'

/** False on stock Android, where trust cannot act and per-app counts are incomplete. */
export function useAreAppNamesReported(): boolean {
  return useSystemStore(
    ({ systemStatus }) => systemStatus?.hasDumpPermission ?? false
  )
}
