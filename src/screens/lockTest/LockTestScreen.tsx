import type { ReactNode } from 'react'
import { DetailScreen } from '@/components/DetailScreen'
import { ThemedText } from '@/components/ThemedText'
import { useMicrophonePermissionGate } from '@/components/useMicrophonePermissionGate'
import { LOCK_TEST_TIMEOUT_MINUTES } from '@/features/lock/lockTest'
import { LockProblemBanner } from '@/components/LockProblemBanner'
import { useGuardStore, useLocalizer } from '@/services/runtimeContext'
import { ResultAdvice } from './components/ResultAdvice'
import { StageHeader } from './components/StageHeader'
import { TestActions } from './components/TestActions'
import { TestSteps } from './components/TestSteps'
import { useLockTest } from './useLockTest'

export function LockTestScreen(): ReactNode {
  const { t } = useLocalizer()
  const { phase, stage, startTest, finishTest } = useLockTest()
  const { runWithPermission, permissionSheet } = useMicrophonePermissionGate()
  const isGuardEnabled = useGuardStore(({ settings }) => settings.guardEnabled)

  const notes = [
    !isGuardEnabled && t('lockTest.note.turnsGuardOn'),
    phase === 'finished'
      ? t('lockTest.note.restored')
      : t('lockTest.note.willRestore', { minutes: LOCK_TEST_TIMEOUT_MINUTES }),
  ]
  return (
    <DetailScreen
      title={t('lockTest.title')}
      actions={
        <TestActions
          stage={stage}
          onStart={() => runWithPermission(() => void startTest())}
          onFinish={finishTest}
        />
      }
    >
      <StageHeader stage={stage} />
      {stage === 'intro' && <TestSteps currentStep={null} />}
      {stage === 'notHeld' && <LockProblemBanner />}
      {stage === 'ready' && <TestSteps currentStep="record" />}
      {stage === 'recorded' && <TestSteps currentStep="return" />}
      {phase === 'finished' && <ResultAdvice stage={stage} />}
      <ThemedText variant="detail" isCentered>
        {notes.filter(Boolean).join(' ')}
      </ThemedText>
      {permissionSheet}
    </DetailScreen>
  )
}
