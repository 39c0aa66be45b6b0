import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { RowGroup } from '@/components/Card'
import { Emblem } from '@/components/Emblem'
import { Row } from '@/components/Row'
import { GAP, SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useLocalizer } from '@/services/runtimeContext'
import {
  STEP_ICONS,
  useGrantedStep,
  type OnboardingStep,
} from '../onboardingSteps'

const FACTS = ['first', 'second', 'third'] as const
const MIN_TALL_WINDOW_HEIGHT = 760

export function StepPage({ step }: { step: OnboardingStep }): ReactNode {
  const { t } = useLocalizer()
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT
  const grantedStep = useGrantedStep(step)
  const icons = STEP_ICONS[step]
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.introduction}>
        <Emblem
          icon={grantedStep ? 'check' : icons.emblem}
          tone={grantedStep ? 'success' : 'primary'}
          size={isTall ? 216 : 104}
        />
        <ThemedText
          role="heading"
          aria-live="polite"
          variant={isTall ? 'display' : 'title'}
          maxFontSizeMultiplier={1.5}
          isCentered
          style={styles.title}
        >
          {grantedStep
            ? t(`onboarding.granted.${grantedStep}`)
            : t(`onboarding.steps.${step}.title`)}
        </ThemedText>
        <ThemedText variant="paragraph" isMuted isCentered>
          {t(`onboarding.steps.${step}.description`)}
        </ThemedText>
      </View>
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
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  title: { alignSelf: 'stretch', marginTop: 8 },
})
