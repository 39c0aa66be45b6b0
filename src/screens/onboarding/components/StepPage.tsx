import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { RowGroup } from '@/components/Card'
import { Emblem } from '@/components/Emblem'
import { Row } from '@/components/Row'
import { GAP, SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useHasLargeText } from '@/components/useHasLargeText'
import { StateHeader } from '@/components/StateHeader'
import { useIsTallWindow } from '@/components/useIsTallWindow'
import { useLocalizer } from '@/services/runtimeContext'
import {
  STEP_ICONS,
  useGrantedStep,
  type OnboardingStep,
} from '../onboardingSteps'

const FACTS = ['first', 'second', 'third'] as const

export function StepPage({ step }: { step: OnboardingStep }): ReactNode {
  const { t } = useLocalizer()
  const isTall = useIsTallWindow()
  const hasLargeText = useHasLargeText()
  const hasRoom = isTall && !hasLargeText
  const grantedStep = useGrantedStep(step)
  const icons = STEP_ICONS[step]
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <StateHeader
        emblem={
          <Emblem
            icon={grantedStep ? 'check' : icons.emblem}
            tone={grantedStep ? 'success' : 'primary'}
            size={hasRoom ? 216 : 104}
          />
        }
        title={
          grantedStep
            ? t(`onboarding.granted.${grantedStep}`)
            : t(`onboarding.steps.${step}.title`)
        }
        titleVariant={hasRoom ? 'display' : 'title'}
      >
        <ThemedText variant="paragraph" isMuted isCentered>
          {t(`onboarding.steps.${step}.description`)}
        </ThemedText>
      </StateHeader>
      <RowGroup>
        {FACTS.map((fact) => (
          <Row
            key={fact}
            icon={icons[fact]}
            title={t(`onboarding.steps.${step}.${fact}`)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: GAP,
  },
})
