import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function LockTestScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
