import type { ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import {
  useCommands,
  useLocalizer,
  useSystemStore,
} from '@/services/runtimeContext'

export function PermissionBanners(): ReactNode {
  const { t } = useLocalizer()
  const { requestNotificationPermission, openSettings } = useCommands()
  const systemStatus = useSystemStore((snapshot) => snapshot.systemStatus)
  if (systemStatus === null) return null

  /** Android stops showing its dialog after two refusals, and has none before API 33. */
  async function allowNotifications(): Promise<void> {
    const isAllowed = await requestNotificationPermission()
    if (!isAllowed) await openSettings('notifications')
  }

  return (
    <>
      {!systemStatus.areNotificationsEnabled && (
        <Banner
          tone="warning"
          icon="bell-off"
          title={t('status.banner.notifications.title')}
          description={t('status.banner.notifications.description')}
          actions={[
            {
              title: t('status.banner.allow'),
              onPress: () => void allowNotifications(),
            },
          ]}
        />
      )}
      {!systemStatus.hasUsageAccess && (
        <Banner
          tone="primary"
          icon="eye-off"
          title={t('status.banner.usageAccess.title')}
          description={t('status.banner.usageAccess.description')}
          actions={[
            {
              title: t('status.banner.open'),
              onPress: () => void openSettings('usageAccess'),
            },
          ]}
        />
      )}
    </>
  )
}
