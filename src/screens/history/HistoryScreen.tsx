import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function HistoryScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
