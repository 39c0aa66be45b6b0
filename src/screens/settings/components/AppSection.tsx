import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { RowGroup } from '@/components/Card'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { LinkRow, Row } from '@/components/Row'
import { Section } from '@/components/Section'
import { useCommands, useLocalizer } from '@/services/runtimeContext'

export function AppSection(): ReactNode {
  const { t } = useLocalizer()
  const navigation = useNavigation()
  const { resetAllData } = useCommands()
  const [isDialogVisible, setIsDialogVisible] = useState(false)
  return (
    <Section title={t('settings.app.section')}>
      <RowGroup>
        <LinkRow
          icon="info"
          title={t('settings.app.about')}
          description={t('settings.app.aboutDescription')}
          onPress={() => navigation.navigate('About')}
        />
        <Row
          icon="trash-2"
          tone="danger"
          title={t('settings.reset.title')}
          onPress={() => setIsDialogVisible(true)}
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('settings.reset.confirmTitle')}
        message={t('settings.reset.message')}
        confirmTitle={t('settings.reset.confirm')}
        onConfirm={() => void resetAllData()}
        onClose={() => setIsDialogVisible(false)}
      />
    </Section>
  )
}
