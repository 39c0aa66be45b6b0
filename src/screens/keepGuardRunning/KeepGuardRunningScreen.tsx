import type { ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import { RowGroup } from '@/components/Card'
import { DetailScreen } from '@/components/DetailScreen'
import { EmptyState } from '@/components/EmptyState'
import { Section } from '@/components/Section'
import {
  countPendingChecks,
  listGuardChecks,
} from '@/features/settings/guardChecks'
import { findManufacturerGuide } from '@/features/settings/manufacturerGuide'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
  useSystemStore,
} from '@/services/runtimeContext'
import { ChecklistSummary } from './components/ChecklistSummary'
import { CheckRow } from './components/CheckRow'
import { ManufacturerSection } from './components/ManufacturerSection'

export function KeepGuardRunningScreen(): ReactNode {
  const { t } = useLocalizer()
  const { updateSettings } = useCommands()
  const systemStatus = useSystemStore((snapshot) => snapshot.systemStatus)
  const startAtBoot = useGuardStore(({ settings }) => settings.startAtBoot)
  const isGuardOff = useGuardStore(({ badge }) => badge === 'guardOff')

  // The fault banner above the screen offers Try again.
  if (systemStatus === null) {
    return (
      <DetailScreen title={t('keepRunning.title')}>
        <EmptyState
          icon="triangle-alert"
          tone="warning"
          title={t('keepRunning.unreadable.title')}
          description={t('keepRunning.unreadable.description')}
        />
      </DetailScreen>
    )
  }

  const checks = listGuardChecks(systemStatus, startAtBoot)
  const guide = findManufacturerGuide(systemStatus.manufacturer)
  return (
    <DetailScreen title={t('keepRunning.title')}>
      <ChecklistSummary pendingCount={countPendingChecks(checks)} />
      {isGuardOff && (
        <Banner
          tone="warning"
          icon="shield-off"
          title={t('keepRunning.guardOff.title')}
          description={t('keepRunning.guardOff.description')}
          actions={[
            {
              title: t('settings.turnOn'),
              onPress: () => void updateSettings({ guardEnabled: true }),
            },
          ]}
        />
      )}
      <Section title={t('keepRunning.checklistSection')}>
        <RowGroup>
          {checks.map((check) => (
            <CheckRow key={check.id} {...check} />
          ))}
        </RowGroup>
      </Section>
      {guide && <ManufacturerSection {...guide} />}
    </DetailScreen>
  )
}
