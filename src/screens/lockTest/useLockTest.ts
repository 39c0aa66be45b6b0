import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useDependencies, useGuardStore } from '@/services/runtimeContext'
import type { GuardSnapshot } from '@/services/stores'
import type { LockTestResult } from '@/types/lock'

/** Only `ready` invites a recording. */
export type RunningStage = 'locking' | 'notHeld' | 'ready' | 'recorded'
/** `expired`: the runtime ended the test, by its timeout or for a lock command. */
export type FinalStage = LockTestResult | 'expired'
export type LockTestStage = 'intro' | RunningStage | FinalStage

type LockTestProgress =
  | { phase: 'intro'; stage: 'intro' }
  | { phase: 'running'; stage: RunningStage }
  | { phase: 'finished'; stage: FinalStage }

type LockTestController = LockTestProgress & {
  startTest: () => Promise<void>
  /** Keeps the result so far and releases the test's lock. */
  finishTest: () => void
}

function getRunningStage({
  lockTestResult,
  lockProblem,
  guardStatus,
}: GuardSnapshot): RunningStage | null {
  if (lockTestResult === null) return null
  if (lockTestResult !== 'noRecording') return 'recorded'
  if (guardStatus?.captureStatus === 'held') return 'ready'
  return lockProblem === null ? 'locking' : 'notHeld'
}

export function useLockTest(): LockTestController {
  const { commands, stores } = useDependencies().runtime
  const runningStage = useGuardStore(getRunningStage)
  const [finalStage, setFinalStage] = useState<FinalStage | null>(null)

  async function startTest(): Promise<void> {
    await commands.startLockTest()
    const hasStarted = stores.guard.getState().lockTestResult !== null
    if (hasStarted) setFinalStage('expired')
  }

  const finishTest = useCallback(() => {
    const { lockTestResult } = stores.guard.getState()
    if (lockTestResult !== null) setFinalStage(lockTestResult)
    void commands.endLockTest()
  }, [commands, stores])

  // Runs on every way out: back, and a screen that a notification opens on top.
  useFocusEffect(useCallback(() => finishTest, [finishTest]))

  useEffect(() => {
    // A return from a settings page that repaired the lock must not end the test.
    let hasLeftToRecord = false
    const subscription = AppState.addEventListener('change', (appState) => {
      const stage = getRunningStage(stores.guard.getState())
      if (appState !== 'active') hasLeftToRecord = stage === 'ready'
      else if (hasLeftToRecord || stage === 'recorded') finishTest()
    })
    return () => subscription.remove()
  }, [finishTest, stores])

  const actions = { startTest, finishTest }
  if (runningStage) return { phase: 'running', stage: runningStage, ...actions }
  if (finalStage) return { phase: 'finished', stage: finalStage, ...actions }
  return { phase: 'intro', stage: 'intro', ...actions }
}
