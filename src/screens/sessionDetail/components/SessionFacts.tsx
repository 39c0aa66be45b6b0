import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CARD_PADDING, RowGroup } from '@/components/Card'
import { GAP } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import { useHasLargeText } from '@/components/useHasLargeText'
import { getElapsedMs } from '@/features/guard/moment'
import { getNoAlertReason } from '@/features/history/sessionDetail'
import { getObservedEnd } from '@/features/history/sessionSummary'
import { useLocalizer } from '@/services/runtimeContext'
import type { MicSession } from '@/types/session'
import type { Moment } from '@/types/time'
import { SECOND_MS, toWholeSeconds } from '@/utils/time'

function Fact({ name, value }: { name: string; value: string }): ReactNode {
  const hasLargeText = useHasLargeText()
  return (
    <View accessible style={[styles.fact, !hasLargeText && styles.inlineFact]}>
      <ThemedText isMuted>{name}</ThemedText>
      <ThemedText
        variant="label"
        isTabular
        style={!hasLargeText && styles.inlineValue}
      >
        {value}
      </ThemedText>
    </View>
  )
}

/** Its own component, so that the tick renders nothing else. */
function ElapsedTimeFact({ start }: { start: Moment }): ReactNode {
  const { t, formatSeconds } = useLocalizer()
  const elapsedMs = getElapsedMs(start, useCurrentMoment(SECOND_MS))
  return (
    <Fact
      name={t('session.facts.duration')}
      value={formatSeconds(
        elapsedMs === null ? null : toWholeSeconds(elapsedMs)
      )}
    />
  )
}

interface SessionFactsProps {
  session: MicSession
  /** Null once the session is closed. */
  openSince: Moment | null
  nowMs: number
}

export function SessionFacts({
  session,
  openSince,
  nowMs,
}: SessionFactsProps): ReactNode {
  const { t, formatDay, formatTimeWithSeconds, formatSeconds } = useLocalizer()
  const endedAt = getObservedEnd(session)
  const noAlertReason = getNoAlertReason(session)
  const formatInstant = (time: string): string =>
    t('time.dayAndTime', {
      day: formatDay(time, nowMs),
      time: formatTimeWithSeconds(time),
    })

  return (
    <RowGroup>
      <Fact
        name={t('session.facts.started')}
        value={formatInstant(session.startedAt)}
      />
      {openSince === null && (
        <Fact
          name={t('session.facts.ended')}
          value={endedAt ? formatInstant(endedAt) : t('session.endUnknown')}
        />
      )}
      {openSince === null ? (
        <Fact
          name={t('session.facts.duration')}
          value={formatSeconds(session.durationSec)}
        />
      ) : (
        <ElapsedTimeFact start={openSince} />
      )}
      <Fact
        name={t('session.facts.kind')}
        value={t(`session.source.${session.source}`)}
      />
      <Fact
        name={t('session.facts.microphone')}
        value={t(`session.inputDevice.${session.inputDevice}`)}
      />
      <Fact
        name={t('session.facts.screen')}
        value={
          session.screenOn ? t('session.screenOn') : t('session.screenOff')
        }
      />
      <Fact
        name={t('session.facts.lock')}
        value={t(`session.lockMode.${session.lockStateAtStart}`)}
      />
      {session.duringCall && (
        <Fact name={t('session.facts.call')} value={t('session.yes')} />
      )}
      {noAlertReason !== null && (
        <Fact
          name={t('session.facts.alert')}
          value={t(`session.noAlertReason.${noAlertReason}`)}
        />
      )}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  inlineFact: { flexDirection: 'row', gap: GAP },
  inlineValue: { flex: 1, textAlign: 'right' },
})
