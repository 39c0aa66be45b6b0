import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { Logo } from '@/components/Logo'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useLocalizer } from '@/services/runtimeContext'
import { StepFooter } from './components/StepFooter'
import { StepPage } from './components/StepPage'
import { ONBOARDING_STEPS, type OnboardingStep } from './onboardingSteps'

const Steps = createMaterialTopTabNavigator<Record<OnboardingStep, undefined>>()

/** The navigator supplies the swipe, and makes Android's back button return to the previous step. */
export function OnboardingScreen(): ReactNode {
  const { t } = useLocalizer()
  const isMotionReduced = useReducedMotion()
  return (
    <>
      <View style={styles.header}>
        <Logo size={32} />
        <ThemedText variant="headline">{t('common.appName')}</ThemedText>
      </View>
      <Steps.Navigator
        backBehavior="order"
        tabBarPosition="bottom"
        tabBar={(props) => <StepFooter {...props} />}
        screenOptions={{ animationEnabled: !isMotionReduced }}
      >
        {ONBOARDING_STEPS.map((step) => (
          <Steps.Screen key={step} name={step}>
            {() => <StepPage step={step} />}
          </Steps.Screen>
        ))}
      </Steps.Navigator>
    </>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
  },
})
