import type { ReactNode } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { useLocalizer } from '@/services/runtimeContext'
import { FailureScreen } from './FailureScreen'

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useLocalizer()
  return (
    <FailureScreen
      icon="triangle-alert"
      title={t('common.crash.title')}
      description={t('common.crash.description')}
      action={{
        title: t('common.tryAgain'),
        onPress: () => resetErrorBoundary(),
      }}
    />
  )
}
