import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function KeepGuardRunningScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
