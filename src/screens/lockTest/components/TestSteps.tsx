import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RowGroup } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Row'
import { useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useLocalizer } from '@/services/runtimeContext'

const STEPS = ['lock', 'record', 'return'] as const

interface StepMarkerProps {
  stepIndex: number
  currentIndex: number
}

function StepMarker({ stepIndex, currentIndex }: StepMarkerProps): ReactNode {
  const { t } = useLocalizer()
  const { primary, success, onAccent } = useTheme()
  if (stepIndex < currentIndex) {
    return (
      <View
        role="img"
        aria-label={t('lockTest.steps.done')}
        style={[styles.marker, { backgroundColor: success.surface }]}
      >
        <Icon name="check" size={18} color={success.accent} />
      </View>
    )
  }
  const isCurrent = stepIndex === currentIndex
  const backgroundColor = isCurrent ? primary.accent : primary.surface
  return (
    <View style={[styles.marker, { backgroundColor }]}>
      <ThemedText
        variant="label"
        maxFontSizeMultiplier={1.3}
        color={isCurrent ? onAccent : primary.accent}
      >
        {stepIndex + 1}
      </ThemedText>
    </View>
  )
}

/** `currentStep` is null before the test starts. */
export function TestSteps({
  currentStep,
}: {
  currentStep: (typeof STEPS)[number] | null
}): ReactNode {
  const { t } = useLocalizer()
  const currentIndex = currentStep ? STEPS.indexOf(currentStep) : -1
  return (
    <RowGroup>
      {STEPS.map((step, index) => (
        <Row
          key={step}
          leading={<StepMarker stepIndex={index} currentIndex={currentIndex} />}
          title={t(`lockTest.steps.${step}.title`)}
          description={t(`lockTest.steps.${step}.description`)}
        />
      ))}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: 16,
  },
})
