import { useIsFocused } from '@react-navigation/native'
import { useEffect, useReducer } from 'react'
import { useDependencies, useGuardStore } from '@/services/runtimeContext'
import type { Moment } from '@/types/time'

/**
 * The current time. The caller renders again after every input of the runtime
 * and, while its screen is focused, every `intervalMs`.
 */
export function useCurrentMoment(intervalMs: number): Moment {
  const { runtime } = useDependencies()
  const isFocused = useIsFocused()
  const [, requestRender] = useReducer((count: number) => count + 1, 0)
  useGuardStore((snapshot) => snapshot.guardStatus)

  useEffect(() => {
    if (!isFocused) return
    // React Native suspends the interval while the app is in the background.
    const intervalId = setInterval(requestRender, intervalMs)
    return () => clearInterval(intervalId)
  }, [isFocused, intervalMs])

  return runtime.getMoment()
}
