import type { ReactNode } from 'react'
import { useCommands, useLocalizer } from '@/services/runtimeContext'
import { FailureScreen } from './FailureScreen'

export function LoadFailureScreen({
  loadStatus,
}: {
  loadStatus: 'failed' | 'newerFormat'
}): ReactNode {
  const { t } = useLocalizer()
  const { refresh } = useCommands()
  const canRetry = loadStatus === 'failed'
  const retry = { title: t('common.tryAgain'), onPress: () => void refresh() }
  return (
    <FailureScreen
      icon={canRetry ? 'database' : 'circle-arrow-up'}
      title={t(`common.loadFailure.${loadStatus}.title`)}
      description={t(`common.loadFailure.${loadStatus}.description`)}
      action={canRetry ? retry : undefined}
    />
  )
}
