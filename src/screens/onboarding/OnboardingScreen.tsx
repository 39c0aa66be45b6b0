import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function OnboardingScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
