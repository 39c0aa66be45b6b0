import type { ReactNode } from 'react'
import { useLocalizer } from '@/services/runtimeContext'
import { Tag } from './Tag'

export function PermissionTag({
  isGranted,
}: {
  isGranted: boolean
}): ReactNode {
  const { t } = useLocalizer()
  return isGranted ? (
    <Tag text={t('apps.permission.granted')} tone="warning" />
  ) : (
    <Tag text={t('apps.permission.denied')} tone="neutral" />
  )
}
