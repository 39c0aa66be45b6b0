import type { ReactNode } from 'react'
import { ScreenBody } from '@/components/ScreenBody'
import { GuardSwitch } from './components/GuardSwitch'
import { InterruptionBanner } from './components/InterruptionBanner'
import { LastSessionRow } from './components/LastSessionRow'
import { LockActions } from './components/LockActions'
import { LockProblemBanner } from '@/components/LockProblemBanner'
import { OpenSessions } from './components/OpenSessions'
import { PermissionBanners } from './components/PermissionBanners'
import { StatusHeader } from './components/StatusHeader'
import { TimelineCard } from './components/TimelineCard'

/** Each part subscribes to its own data, so a tick or an event renders only that part. */
export function StatusScreen(): ReactNode {
  return (
    <ScreenBody actions={<LockActions />}>
      <StatusHeader />
      <LockProblemBanner />
      <OpenSessions />
      <InterruptionBanner />
      <GuardSwitch />
      <PermissionBanners />
      <TimelineCard />
      <LastSessionRow />
    </ScreenBody>
  )
}
