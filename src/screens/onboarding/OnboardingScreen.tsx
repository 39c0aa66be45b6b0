import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import type { ReactNode } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { BrandHeader } from '@/components/BrandHeader'
import { StepFooter } from './components/StepFooter'
import { StepPage } from './components/StepPage'
import { ONBOARDING_STEPS, type OnboardingStep } from './onboardingSteps'

const Steps = createMaterialTopTabNavigator<Record<OnboardingStep, undefined>>()

/** The navigator supplies the swipe, and makes Android's back button return to the previous step. */
export function OnboardingScreen(): ReactNode {
  const isMotionReduced = useReducedMotion()
  return (
    <>
      <BrandHeader />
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
