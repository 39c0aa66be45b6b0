import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
  useSystemStore,
} from '@/services/runtimeContext'
import { Banner } from './Banner'
import { Button } from './Button'
import { RowGroup } from './Card'
import { LinkRow } from './Row'
import { Section } from './Section'
import { Sheet } from './Sheet'
import { SwitchRow } from './SwitchRow'

interface TrustSheetProps {
  isVisible: boolean
  onClose: () => void
}

/** Explains why trust cannot act without reported names, and offers both remedies. */
export function TrustSheet({ isVisible, onClose }: TrustSheetProps): ReactNode {
  const { t } = useLocalizer()
  const navigation = useNavigation()
  const { updateSettings, openSettings } = useCommands()
  const isSkipEnabled = useGuardStore(
    ({ settings }) => settings.skipAlertForTrustedForeground
  )
  const isUsageAccessMissing = useSystemStore(
    ({ systemStatus }) => systemStatus?.hasUsageAccess === false
  )

  function openExactAppNames(): void {
    onClose()
    navigation.navigate('ExactAppNames')
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('apps.trust.sheetTitle')}
      description={t('apps.trust.sheetDescription')}
    >
      <Section title={t('apps.trust.skipSection')}>
        <RowGroup>
          <SwitchRow
            icon="bell-off"
            title={t('apps.trust.skipTitle')}
            description={t('apps.trust.skipDescription')}
            isOn={isSkipEnabled}
            onChange={(isOn) =>
              void updateSettings({ skipAlertForTrustedForeground: isOn })
            }
          />
        </RowGroup>
        {isUsageAccessMissing && (
          <Banner
            tone="warning"
            icon="eye-off"
            title={t('apps.trust.usageAccessTitle')}
            description={t('apps.trust.usageAccessDescription')}
            actions={[
              {
                title: t('common.openSettings'),
                onPress: () => void openSettings('usageAccess'),
              },
            ]}
          />
        )}
      </Section>
      <Section title={t('apps.trust.namesSection')}>
        <RowGroup>
          <LinkRow
            icon="scan-search"
            title={t('exactNames.title')}
            description={t('apps.trust.namesDescription')}
            onPress={openExactAppNames}
          />
        </RowGroup>
      </Section>
      <Button title={t('apps.trust.done')} onPress={onClose} />
    </Sheet>
  )
}
