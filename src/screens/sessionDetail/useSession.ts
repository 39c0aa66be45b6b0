import { useMemo } from 'react'
import { useHistory } from '@/components/useHistory'
import { findSession } from '@/features/history/sessionDetail'
import { useGuardStore } from '@/services/runtimeContext'
import type { MicSession } from '@/types/session'
import type { Moment } from '@/types/time'

export type SessionLookup =
  | { status: 'loading' | 'failed' | 'missing' }
  | {
      status: 'found'
      session: MicSession
      /** Null once the session is closed. */
      openSince: Moment | null
    }

/** Finds an open or a closed session, and follows it when it closes. */
export function useSession(sessionId: string): SessionLookup {
  const { loadStatus, sessionPages } = useHistory()
  const openRecording = useGuardStore(({ openRecordings }) =>
    openRecordings.find(({ session }) => session.id === sessionId)
  )
  const closedSession = useMemo(
    () => findSession(sessionPages, sessionId),
    [sessionPages, sessionId]
  )

  if (closedSession) {
    return { status: 'found', session: closedSession, openSince: null }
  }
  if (openRecording) {
    const { session, start } = openRecording
    return { status: 'found', session, openSince: start }
  }
  if (loadStatus === 'loaded') return { status: 'missing' }
  return { status: loadStatus === 'failed' ? 'failed' : 'loading' }
}
