import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'
import { AlertsSection } from './components/AlertsSection'
import { AppSection } from './components/AppSection'
import { AttributionSection } from './components/AttributionSection'
import { AutoLockSection } from './components/AutoLockSection'
import { GuardSection } from './components/GuardSection'
import { HistorySection } from './components/HistorySection'

export function SettingsScreen(): ReactNode {
  return (
    <ScreenBody>
      <AlertsSection />
      <AutoLockSection />
      <GuardSection />
      <AttributionSection />
      <HistorySection />
      <AppSection />
    </ScreenBody>
  )
}
