import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { RowGroup } from '@/components/Card'
import { LinkRow } from '@/components/Row'
import { Section } from '@/components/Section'
import {
  countPendingChecks,
  listGuardChecks,
} from '@/features/settings/guardChecks'
import {
  useGuardStore,
  useLocalizer,
  useSystemStore,
} from '@/services/runtimeContext'
import { SettingSwitch } from './SettingSwitch'
import { StatusLinkRow, type LinkStatus } from './StatusLinkRow'

function useChecklistStatus(): LinkStatus | null {
  const { t } = useLocalizer()
  const systemStatus = useSystemStore((snapshot) => snapshot.systemStatus)
  const startAtBoot = useGuardStore(({ settings }) => settings.startAtBoot)
  if (systemStatus === null) return null
  const count = countPendingChecks(listGuardChecks(systemStatus, startAtBoot))
  return count > 0
    ? {
        tone: 'warning',
        text: t('settings.guard.keepRunningPending', { count }),
      }
    : { tone: 'success', text: t('settings.guard.keepRunningReady') }
}

export function GuardSection(): ReactNode {
  const { t } = useLocalizer()
  const navigation = useNavigation()
  const checklistStatus = useChecklistStatus()
  return (
    <Section title={t('settings.guard.section')}>
      <RowGroup>
        <SettingSwitch
          field="startAtBoot"
          icon="power"
          title={t('settings.guard.startAtBoot')}
        />
        <StatusLinkRow
          icon="shield-check"
          title={t('keepRunning.title')}
          description={t('settings.guard.keepRunningDescription')}
          status={checklistStatus}
          onPress={() => navigation.navigate('KeepGuardRunning')}
        />
        <LinkRow
          icon="flask-conical"
          title={t('settings.guard.lockTest')}
          description={t('settings.guard.lockTestDescription')}
          onPress={() => navigation.navigate('LockTest')}
        />
      </RowGroup>
    </Section>
  )
}
