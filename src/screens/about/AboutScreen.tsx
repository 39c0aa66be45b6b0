import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function AboutScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
