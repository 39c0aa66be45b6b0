import type { ReactNode } from 'react'
import { RowGroup } from '@/components/Card'
import { Emblem } from '@/components/Emblem'
import { Row } from '@/components/Row'
import { useHasLargeText } from '@/components/useHasLargeText'
import { useLocalizer } from '@/services/runtimeContext'
import type { AppEntry } from '@/types/app'

export function PermissionSummary({
  apps,
}: {
  apps: readonly AppEntry[]
}): ReactNode {
  const { t } = useLocalizer()
  const hasLargeText = useHasLargeText()
  const grantedCount = apps.filter((app) => app.micGranted).length
  const trustedCount = apps.filter((app) => app.trusted).length
  return (
    <RowGroup>
      <Row
        leading={
          !hasLargeText && <Emblem icon="mic" tone="primary" size={52} />
        }
        title={t('apps.summary', { count: grantedCount, total: apps.length })}
        description={[
          t('apps.trustedCount', { count: trustedCount }),
          t('apps.deniedCount', { count: apps.length - grantedCount }),
        ].join(' · ')}
      />
    </RowGroup>
  )
}
