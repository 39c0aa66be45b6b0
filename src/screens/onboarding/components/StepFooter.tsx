import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs'
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '@/components/Button'
import { SCREEN_MARGIN } from '@/components/theme'
import { useCommands, useLocalizer } from '@/services/runtimeContext'
import { ONBOARDING_STEPS, useGrantedStep } from '../onboardingSteps'
import { StepIndicator } from './StepIndicator'

type ButtonProps = ComponentProps<typeof Button>

export function StepFooter({
  state: { index },
  navigation,
}: MaterialTopTabBarProps): ReactNode {
  const { t } = useLocalizer()
  const commands = useCommands()
  const { bottom } = useSafeAreaInsets()
  const step = ONBOARDING_STEPS[index] ?? 'local'
  const nextStep = ONBOARDING_STEPS[index + 1]
  const isGranted = useGrantedStep(step) !== null

  function advanceStep(): void {
    if (nextStep) navigation.navigate(nextStep)
    else void commands.completeOnboarding()
  }

  function getButtons(): { primary: ButtonProps; secondary?: ButtonProps } {
    if (step === 'notifications' && !isGranted) {
      return {
        primary: {
          title: t('onboarding.allow'),
          onPress: () =>
            void commands.requestNotificationPermission().then(advanceStep),
        },
        secondary: { title: t('onboarding.skip'), onPress: advanceStep },
      }
    }
    if (step === 'usageAccess' && !isGranted) {
      return {
        primary: {
          title: t('common.openSettings'),
          isExternal: true,
          onPress: () => void commands.openSettings('usageAccess'),
        },
        secondary: { title: t('common.notNow'), onPress: advanceStep },
      }
    }
    const title = nextStep ? t('onboarding.next') : t('onboarding.finish')
    const back = { title: t('common.back'), onPress: () => navigation.goBack() }
    return {
      primary: { title, onPress: advanceStep },
      secondary: index > 0 ? back : undefined,
    }
  }

  const { primary, secondary } = getButtons()
  return (
    <View style={[styles.footer, { paddingBottom: bottom + SCREEN_MARGIN }]}>
      <StepIndicator stepIndex={index} />
      <View style={styles.buttons}>
        {secondary && (
          <Button {...secondary} variant="tinted" style={styles.secondary} />
        )}
        <Button {...primary} style={styles.primary} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { gap: 20, paddingHorizontal: SCREEN_MARGIN, paddingTop: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  primary: { flexGrow: 3, maxWidth: '100%' },
  secondary: { flexGrow: 1, maxWidth: '100%' },
})
