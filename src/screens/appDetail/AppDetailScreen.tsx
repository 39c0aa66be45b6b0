import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useEffect, type ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { DetailScreen } from '@/components/DetailScreen'
import { StaleScanBanner } from '@/components/StaleScanBanner'
import { ThemedText } from '@/components/ThemedText'
import {
  useAppsStore,
  useCommands,
  useLocalizer,
} from '@/services/runtimeContext'
import type { StackRoutes } from '@/types/routes'
import { AccessControls } from './components/AccessControls'
import { AppActivity } from './components/AppActivity'
import { AppHeading } from './components/AppHeading'

export function AppDetailScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'AppDetail'>): ReactNode {
  const { packageName } = route.params
  const { t } = useLocalizer()
  const { clearNewMark, openSettings } = useCommands()
  const app = useAppsStore(({ apps }) => apps.get(packageName))
  const hasScanned = useAppsStore((snapshot) => snapshot.hasScanned)
  const isNew = app?.isNew === true

  useEffect(() => {
    if (isNew) void clearNewMark(packageName)
  }, [isNew, packageName, clearNewMark])

  const actions = app && (
    <>
      <Button
        title={t('apps.detail.managePermission')}
        isExternal
        onPress={() => void openSettings('app', packageName)}
      />
      <ThemedText variant="caption" isCentered>
        {t('apps.detail.manageNote')}
      </ThemedText>
    </>
  )

  return (
    <DetailScreen title={t('apps.detail.title')} actions={actions}>
      <AppHeading packageName={packageName} label={app?.label} />
      <StaleScanBanner />
      {app && <AccessControls app={app} />}
      {!app && hasScanned && (
        <Banner
          tone="neutral"
          icon="package-x"
          title={t('apps.detail.unlisted.title')}
          description={t('apps.detail.unlisted.description')}
        />
      )}
      <AppActivity packageName={packageName} />
    </DetailScreen>
  )
}
