import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { DetailScreen } from '@/components/DetailScreen'
import { EmptyState } from '@/components/EmptyState'
import { SkeletonRows } from '@/components/SkeletonRows'
import { useCommands, useLocalizer } from '@/services/runtimeContext'
import type { StackRoutes } from '@/types/routes'
import { SessionDetails } from './components/SessionDetails'
import { useSession } from './useSession'

export function SessionDetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'SessionDetail'>): ReactNode {
  const { t } = useLocalizer()
  const { loadHistory } = useCommands()
  const lookup = useSession(route.params.sessionId)

  if (lookup.status === 'found') {
    return (
      <SessionDetails session={lookup.session} openSince={lookup.openSince} />
    )
  }
  return (
    <DetailScreen title={t('session.title')}>
      {lookup.status === 'loading' && <SkeletonRows rowCount={6} />}
      {lookup.status === 'failed' && (
        <EmptyState
          icon="triangle-alert"
          tone="danger"
          title={t('history.loadFailure.title')}
          description={t('history.loadFailure.description')}
          action={{
            title: t('common.tryAgain'),
            onPress: () => void loadHistory(),
          }}
        />
      )}
      {lookup.status === 'missing' && (
        <EmptyState
          icon="history"
          title={t('session.missing.title')}
          description={t('session.missing.description')}
          action={{
            title: t('session.missing.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'History' }),
          }}
        />
      )}
    </DetailScreen>
  )
}
