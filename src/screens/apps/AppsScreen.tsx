import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function AppsScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
