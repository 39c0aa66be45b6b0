import type { ReactNode } from 'react'
import { RowGroup } from '@/components/Card'
import { LinkRow, Row } from '@/components/Row'
import { useCommands, useLocalizer } from '@/services/runtimeContext'
import type { FinalStage } from '../useLockTest'

const ADVICE_ICONS = {
  expectSilence: 'play',
  expectSound: 'play',
  otherApps: 'info',
  useSystemToggle: 'toggle-left',
  recordAfterLock: 'lock',
  tryOtherRecorder: 'mic',
  endCall: 'phone',
  checkSystemToggle: 'toggle-right',
} as const
type Advice = keyof typeof ADVICE_ICONS

const ADVICE_BY_STAGE: Record<FinalStage, readonly Advice[]> = {
  silenced: ['expectSilence', 'otherApps'],
  notSilenced: ['useSystemToggle', 'expectSound'],
  noRecording: ['recordAfterLock', 'tryOtherRecorder'],
  inconclusive: ['endCall', 'checkSystemToggle'],
  expired: [],
}

/** What to do next. */
export function ResultAdvice({ stage }: { stage: FinalStage }): ReactNode {
  const { t } = useLocalizer()
  const { openSettings } = useCommands()
  if (ADVICE_BY_STAGE[stage].length === 0) return null
  return (
    <RowGroup>
      {ADVICE_BY_STAGE[stage].map((advice) => {
        const rowProps = {
          icon: ADVICE_ICONS[advice],
          title: t(`lockTest.advice.${advice}.title`),
          description: t(`lockTest.advice.${advice}.description`),
        }
        return advice === 'useSystemToggle' ||
          advice === 'checkSystemToggle' ? (
          <LinkRow
            key={advice}
            {...rowProps}
            tone="primary"
            isExternal
            onPress={() => void openSettings('privacy')}
          />
        ) : (
          <Row key={advice} {...rowProps} />
        )
      })}
    </RowGroup>
  )
}
