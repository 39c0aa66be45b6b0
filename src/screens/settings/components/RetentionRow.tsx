import { useRef, useState, type ReactNode } from 'react'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import {
  countSessionsBeyondRetention,
  isRetentionShortened,
} from '@/features/settings/retentionChange'
import {
  useDependencies,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import type { GuardRuntime } from '@/services/runtimeTypes'
import { RETENTION_DAYS, type RetentionDays } from '@/types/settings'
import { SegmentedRow } from './SegmentedRow'

interface PendingChange {
  retentionDays: RetentionDays
  /** Null when the history could not be read. */
  expiredCount: number | null
}

async function loadExpiredCount(
  runtime: GuardRuntime,
  retentionDays: RetentionDays
): Promise<PendingChange['expiredCount']> {
  await runtime.commands.loadHistory()
  const { loadStatus, sessionPages } = runtime.stores.history.getState()
  if (loadStatus !== 'loaded') return null
  const { epochMs } = runtime.getMoment()
  return countSessionsBeyondRetention(
    sessionPages.flat(),
    retentionDays,
    epochMs
  )
}

/** Asks before a choice that deletes sessions, or that may. */
export function RetentionRow(): ReactNode {
  const { t } = useLocalizer()
  const { runtime } = useDependencies()
  const currentDays = useGuardStore(({ settings, isRetentionDefaulted }) =>
    isRetentionDefaulted ? null : settings.retentionDays
  )
  const [pending, setPending] = useState<PendingChange | null>(null)
  const latestChoiceRef = useRef<RetentionDays | null>(null)

  const saveRetention = (retentionDays: RetentionDays): Promise<void> =>
    runtime.commands.updateSettings({ retentionDays })

  async function requestRetention(retentionDays: RetentionDays): Promise<void> {
    latestChoiceRef.current = retentionDays
    const expiredCount = isRetentionShortened(currentDays, retentionDays)
      ? await loadExpiredCount(runtime, retentionDays)
      : 0
    // A choice made while the history was loading supersedes this one.
    if (latestChoiceRef.current !== retentionDays) return
    if (expiredCount === 0) await saveRetention(retentionDays)
    else setPending({ retentionDays, expiredCount })
  }

  return (
    <>
      <SegmentedRow
        icon="history"
        title={t('settings.history.retention')}
        options={RETENTION_DAYS}
        selectedOption={currentDays}
        formatOption={(count) => t('common.dayCount', { count })}
        onSelect={(retentionDays) => void requestRetention(retentionDays)}
      />
      {pending && (
        <ConfirmDialog
          isVisible
          title={t('settings.history.confirmRetention.title', {
            days: pending.retentionDays,
          })}
          message={
            pending.expiredCount === null
              ? t('settings.history.confirmRetention.messageUncounted')
              : t('settings.history.confirmRetention.message', {
                  count: pending.expiredCount,
                })
          }
          confirmTitle={t('settings.history.confirmRetention.confirm')}
          onConfirm={() => void saveRetention(pending.retentionDays)}
          onClose={() => setPending(null)}
        />
      )}
    </>
  )
}
