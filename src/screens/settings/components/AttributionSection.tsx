import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { RowGroup } from '@/components/Card'
import { Section } from '@/components/Section'
import { canUsageAccessBeRestricted } from '@/features/settings/usageAccess'
import {
  useCommands,
  useLocalizer,
  useSystemStore,
} from '@/services/runtimeContext'
import { RestrictedSettingHelp } from './RestrictedSettingHelp'
import { StatusLinkRow, type LinkStatus } from './StatusLinkRow'

/** The two optional grants that help to identify the recording app. */
export function AttributionSection(): ReactNode {
  const { t } = useLocalizer()
  const navigation = useNavigation()
  const { openSettings } = useCommands()
  const systemStatus = useSystemStore((snapshot) => snapshot.systemStatus)

  const getGrantStatus = (isGranted: boolean): LinkStatus =>
    isGranted
      ? { tone: 'success', text: t('common.on') }
      : { tone: 'neutral', text: t('common.off') }

  return (
    <Section title={t('settings.attribution.section')}>
      <RowGroup>
        <StatusLinkRow
          icon="scan-search"
          title={t('settings.attribution.exactNames')}
          description={t('settings.attribution.exactNamesDescription')}
          status={
            systemStatus && getGrantStatus(systemStatus.hasDumpPermission)
          }
          onPress={() => navigation.navigate('ExactAppNames')}
        />
        <StatusLinkRow
          icon="eye"
          title={t('settings.attribution.usageAccess')}
          description={t('settings.attribution.usageAccessDescription')}
          status={systemStatus && getGrantStatus(systemStatus.hasUsageAccess)}
          isExternal
          onPress={() => void openSettings('usageAccess')}
        />
        {systemStatus && canUsageAccessBeRestricted(systemStatus) && (
          <RestrictedSettingHelp />
        )}
      </RowGroup>
    </Section>
  )
}
