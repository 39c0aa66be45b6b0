import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function StatusScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
