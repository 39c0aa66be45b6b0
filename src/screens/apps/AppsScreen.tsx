import type { ReactNode } from 'react'
import { EmptyState } from '@/components/EmptyState'
import { ScreenBody } from '@/components/ScreenBody'
import { SkeletonRows } from '@/components/SkeletonRows'
import {
  useAppsStore,
  useCommands,
  useLocalizer,
} from '@/services/runtimeContext'
import { AppList } from './components/AppList'

/** An empty index means "no apps" only after a scan that succeeded. */
function EmptyIndexState(): ReactNode {
  const { t } = useLocalizer()
  const { scanApps } = useCommands()
  const hasScanned = useAppsStore((snapshot) => snapshot.hasScanned)
  const scanStatus = useAppsStore((snapshot) => snapshot.scanStatus)

  if (scanStatus === 'failed') {
    return (
      <EmptyState
        icon="triangle-alert"
        tone="warning"
        title={t('apps.scanFailure.title')}
        description={t('apps.scanFailure.description')}
        action={{ title: t('common.tryAgain'), onPress: () => void scanApps() }}
      />
    )
  }
  if (!hasScanned || scanStatus === 'scanning')
    return <SkeletonRows rowCount={8} />
  return (
    <EmptyState
      icon="mic-off"
      tone="success"
      title={t('apps.empty.title')}
      description={t('apps.empty.description')}
    />
  )
}

export function AppsScreen(): ReactNode {
  const apps = useAppsStore((snapshot) => snapshot.apps)
  if (apps.size > 0) return <AppList apps={apps} />
  return (
    <ScreenBody>
      <EmptyIndexState />
    </ScreenBody>
  )
}
