import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Button } from '@/components/Button'
import { useLocalizer } from '@/services/runtimeContext'
import type { LockTestStage } from '../useLockTest'

interface TestActionsProps {
  stage: LockTestStage
  onStart: () => void
  onFinish: () => void
}

export function TestActions({
  stage,
  onStart,
  onFinish,
}: TestActionsProps): ReactNode {
  const { t } = useLocalizer()
  const navigation = useNavigation()
  const start = { title: t('lockTest.start'), onPress: onStart }
  const showResult = { title: t('lockTest.showResult'), onPress: onFinish }
  const testAgain = { title: t('lockTest.testAgain'), onPress: onStart }
  const done = { title: t('lockTest.done'), onPress: () => navigation.goBack() }
  const cancel = { ...done, title: t('common.cancel') }

  switch (stage) {
    case 'intro':
      return <Button {...start} />
    case 'locking':
    case 'notHeld':
      return <Button {...cancel} variant="tinted" />
    case 'ready':
    case 'recorded':
      return (
        <>
          <Button {...showResult} />
          <Button {...cancel} variant="tinted" />
        </>
      )
    case 'silenced':
    case 'notSilenced':
      return (
        <>
          <Button {...done} />
          <Button {...testAgain} variant="tinted" />
        </>
      )
    case 'noRecording':
    case 'inconclusive':
    case 'expired':
      return (
        <>
          <Button {...testAgain} />
          <Button {...done} variant="tinted" />
        </>
      )
  }
}
