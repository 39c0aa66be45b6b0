import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'

export function SettingsScreen(): ReactNode {
  return <ScreenBody>{null}</ScreenBody>
}
