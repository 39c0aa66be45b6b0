import type { ReactNode } from 'react'
import { Section } from '@/components/Section'
import type { ManufacturerGuide } from '@/features/settings/manufacturerGuide'
import { StepList } from '@/components/StepList'
import { useLocalizer } from '@/services/runtimeContext'

const STEP_KEYS = ['background', 'launch'] as const

export function ManufacturerSection({
  brand,
  guideId,
}: ManufacturerGuide): ReactNode {
  const { t } = useLocalizer()
  return (
    <Section
      title={t('keepRunning.manufacturer.section', { brand })}
      note={t('keepRunning.manufacturer.note')}
    >
      <StepList
        steps={STEP_KEYS.map((key) => ({
          title: t(`keepRunning.manufacturer.${guideId}.${key}.title`),
          description: t(
            `keepRunning.manufacturer.${guideId}.${key}.description`
          ),
        }))}
      />
    </Section>
  )
}
