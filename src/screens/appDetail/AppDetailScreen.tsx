import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function AppDetailScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
