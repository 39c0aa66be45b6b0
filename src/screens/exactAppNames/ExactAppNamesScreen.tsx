import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function ExactAppNamesScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
