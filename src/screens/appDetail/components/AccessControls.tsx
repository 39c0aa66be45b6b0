import type { ReactNode } from 'react'
import { RowGroup } from '@/components/Card'
import { PermissionTag } from '@/components/PermissionTag'
import { LinkRow, Row } from '@/components/Row'
import { SwitchRow } from '@/components/SwitchRow'
import { useHasLargeText } from '@/components/useHasLargeText'
import { useTrustFlow } from '@/components/useTrustFlow'
import { useLocalizer } from '@/services/runtimeContext'
import type { AppEntry } from '@/types/app'

/** The permission state and the Trusted switch. */
export function AccessControls({ app }: { app: AppEntry }): ReactNode {
  const { t } = useLocalizer()
  const { trustEffect, changeTrust, openTrustSheet, trustSheet } =
    useTrustFlow()
  const hasLargeText = useHasLargeText()
  const permission = app.micGranted ? 'granted' : 'denied'
  return (
    <>
      <RowGroup>
        {/* With large text the title states the permission, because a tag would not fit. */}
        <Row
          icon={app.micGranted ? 'mic' : 'mic-off'}
          title={
            hasLargeText
              ? t(`apps.permission.${permission}`)
              : t('apps.detail.permissionTitle')
          }
          description={t(`apps.detail.permissionDescription.${permission}`)}
          trailing={
            !hasLargeText && <PermissionTag isGranted={app.micGranted} />
          }
        />
        <SwitchRow
          icon="star"
          title={t('apps.trust.title')}
          description={t(`apps.trust.effect.${trustEffect}`)}
          isOn={app.trusted}
          onChange={(isOn) => changeTrust(app.packageName, isOn)}
        />
        {app.trusted && trustEffect === 'none' && (
          <LinkRow
            icon="bell-off"
            tone="primary"
            title={t('apps.trust.setUp')}
            onPress={openTrustSheet}
          />
        )}
      </RowGroup>
      {trustSheet}
    </>
  )
}
