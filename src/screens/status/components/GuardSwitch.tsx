import type { ReactNode } from 'react'
import { RowGroup } from '@/components/Card'
import { SwitchRow } from '@/components/SwitchRow'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import { MINUTE_MS } from '@/utils/time'
import { formatSince } from '../timeText'

export function GuardSwitch(): ReactNode {
  const localizer = useLocalizer()
  const { t } = localizer
  const { updateSettings } = useCommands()
  const { epochMs } = useCurrentMoment(MINUTE_MS)
  const isEnabled = useGuardStore(({ settings }) => settings.guardEnabled)
  const watchedSince = useGuardStore(
    ({ openIntervals }) =>
      openIntervals.find(
        ({ kind, endedAt }) => kind === 'watched' && endedAt === null
      )?.startedAt
  )

  function describeGuard(): string {
    if (!isEnabled) return t('status.guard.off')
    if (watchedSince === undefined) return t('status.guard.starting')
    const since = formatSince(localizer, watchedSince, epochMs)
    return t('status.guard.watching', { since })
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="shield"
        title={t('status.guard.title')}
        description={describeGuard()}
        isOn={isEnabled}
        onChange={(guardEnabled) => void updateSettings({ guardEnabled })}
      />
    </RowGroup>
  )
}
