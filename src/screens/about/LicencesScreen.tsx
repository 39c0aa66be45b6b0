import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function LicencesScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
