import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function SessionDetailScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
