import type { ReactNode } from 'react'
import {
  useAppsStore,
  useCommands,
  useLocalizer,
} from '@/services/runtimeContext'
import { Banner } from './Banner'

/** Renders nothing unless the latest app scan failed. */
export function StaleScanBanner(): ReactNode {
  const { t } = useLocalizer()
  const { scanApps } = useCommands()
  const hasFailed = useAppsStore(({ scanStatus }) => scanStatus === 'failed')
  if (!hasFailed) return null
  return (
    <Banner
      tone="warning"
      icon="triangle-alert"
      title={t('apps.staleScan.title')}
      description={t('apps.staleScan.description')}
      actions={[
        { title: t('common.tryAgain'), onPress: () => void scanApps() },
      ]}
    />
  )
}
