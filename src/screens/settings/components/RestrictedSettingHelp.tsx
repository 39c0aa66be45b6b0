import { useState, type ReactNode } from 'react'
import { Button } from '@/components/Button'
import { LinkRow } from '@/components/Row'
import { Sheet } from '@/components/Sheet'
import { useCommands, useLocalizer } from '@/services/runtimeContext'
import { StepList } from '@/components/StepList'

const STEP_KEYS = ['attempt', 'allow', 'enable'] as const

/** A row that opens the steps for lifting Android's restriction on a sideloaded app. */
export function RestrictedSettingHelp(): ReactNode {
  const { t } = useLocalizer()
  const { openSettings } = useCommands()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  return (
    <>
      <LinkRow
        icon="life-buoy"
        tone="primary"
        title={t('settings.restrictedSetting.link')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('settings.restrictedSetting.title')}
        description={t('settings.restrictedSetting.description')}
        onClose={() => setIsSheetVisible(false)}
      >
        <StepList
          steps={STEP_KEYS.map((key) => ({
            title: t(`settings.restrictedSetting.steps.${key}.title`),
            description: t(
              `settings.restrictedSetting.steps.${key}.description`
            ),
          }))}
        />
        <Button
          title={t('settings.restrictedSetting.openAppInfo')}
          isExternal
          onPress={() => void openSettings('app')}
        />
        <Button
          title={t('settings.restrictedSetting.openUsageAccess')}
          variant="tinted"
          isExternal
          onPress={() => void openSettings('usageAccess')}
        />
      </Sheet>
    </>
  )
}
