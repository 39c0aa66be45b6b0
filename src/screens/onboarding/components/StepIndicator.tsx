import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '@/components/theme'
import { useLocalizer } from '@/services/runtimeContext'
import { ONBOARDING_STEPS } from '../onboardingSteps'

export function StepIndicator({ stepIndex }: { stepIndex: number }): ReactNode {
  const { t } = useLocalizer()
  const theme = useTheme()
  return (
    <View
      accessible
      role="progressbar"
      aria-live="polite"
      aria-label={t('onboarding.progress', {
        number: stepIndex + 1,
        total: ONBOARDING_STEPS.length,
      })}
      style={styles.indicator}
    >
      {ONBOARDING_STEPS.map((step, index) => (
        <View
          key={step}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            {
              backgroundColor:
                index <= stepIndex ? theme.primary.accent : theme.border,
            },
          ]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  currentDot: { width: 24 },
})
