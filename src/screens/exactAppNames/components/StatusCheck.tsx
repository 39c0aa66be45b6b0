import { useState, type ReactNode } from 'react'
import { Button } from '@/components/Button'
import { ThemedText } from '@/components/ThemedText'
import { useDependencies, useLocalizer } from '@/services/runtimeContext'

/** The command runs while the app stays in front, so no resume reads the permission again. */
export function StatusCheck({ status }: { status: 'on' | 'off' }): ReactNode {
  const { t, formatTimeWithSeconds } = useLocalizer()
  const { runtime } = useDependencies()
  const [checkedAtMs, setCheckedAtMs] = useState<number | null>(null)

  async function checkStatus(): Promise<void> {
    await runtime.commands.refresh()
    const hasFailed = runtime.stores.guard
      .getState()
      .faults.includes('systemStatus')
    setCheckedAtMs(hasFailed ? null : runtime.getMoment().epochMs)
  }

  return (
    <>
      <Button
        title={t('exactNames.checkAgain')}
        icon="refresh-cw"
        variant={status === 'on' ? 'tinted' : 'filled'}
        onPress={() => void checkStatus()}
      />
      <ThemedText variant="caption" isCentered aria-live="polite">
        {checkedAtMs === null
          ? t('exactNames.checkHint')
          : t(`exactNames.checked.${status}`, {
              time: formatTimeWithSeconds(checkedAtMs),
            })}
      </ThemedText>
    </>
  )
}
