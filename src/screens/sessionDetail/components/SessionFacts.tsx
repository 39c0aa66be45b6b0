import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CARD_PADDING, RowGroup } from '@/components/Card'
import { Icon, type IconName } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import { useCurrentMoment } from '@/components/useCurrentMoment'
import { useHasLargeText } from '@/components/useHasLargeText'
import { getElapsedMs } from '@/features/guard/moment'
import {
  formatSessionTimes,
  getNoAlertReason,
} from '@/features/history/sessionDetail'
import { useLocalizer } from '@/services/runtimeContext'
import type { AudioSource, InputDevice, MicSession } from '@/types/session'
import type { Moment } from '@/types/time'
import { SECOND_MS, toWholeSeconds } from '@/utils/time'

const ICON_BY_SOURCE: Record<AudioSource, IconName> = {
  voice_comm: 'phone',
  mic: 'audio-lines',
  camcorder: 'video',
  voice_recognition: 'speech',
  unknown: 'audio-lines',
}

const ICON_BY_INPUT_DEVICE: Record<InputDevice, IconName> = {
  built_in: 'mic',
  wired: 'headset',
  bluetooth: 'bluetooth',
  usb: 'usb',
  unknown: 'mic',
}

interface FactProps {
  icon: IconName
  name: string
  value: string
}

function Fact({ icon, name, value }: FactProps): ReactNode {
  const hasLargeText = useHasLargeText()
  return (
    <View accessible style={[styles.fact, hasLargeText && styles.fullWidth]}>
      <View style={styles.factIcon}>
        <Icon name={icon} size={18} />
      </View>
      <View style={styles.factTexts}>
        <ThemedText variant="caption">{name}</ThemedText>
        <ThemedText variant="label">{value}</ThemedText>
      </View>
    </View>
  )
}

/** Its own component, so that the tick renders nothing else. */
function ElapsedTime({ start }: { start: Moment }): ReactNode {
  const { formatSeconds } = useLocalizer()
  const elapsedMs = getElapsedMs(start, useCurrentMoment(SECOND_MS))
  return formatSeconds(elapsedMs === null ? null : toWholeSeconds(elapsedMs))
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
  const localizer = useLocalizer()
  const { t } = localizer
  const { durationSec, source, inputDevice, lockStateAtStart } = session
  const noAlertReason = getNoAlertReason(session)
  return (
    <RowGroup>
      <View accessible style={styles.times}>
        <ThemedText variant="title" isTabular={openSince !== null}>
          {openSince ? (
            <ElapsedTime start={openSince} />
          ) : (
            localizer.formatSeconds(durationSec)
          )}
        </ThemedText>
        <ThemedText isMuted>
          {formatSessionTimes(localizer, session, nowMs)}
        </ThemedText>
      </View>
      <View style={styles.facts}>
        <Fact
          icon={ICON_BY_SOURCE[source]}
          name={t('session.facts.kind')}
          value={t(`session.source.${source}`)}
        />
        <Fact
          icon={ICON_BY_INPUT_DEVICE[inputDevice]}
          name={t('session.facts.microphone')}
          value={t(`session.inputDevice.${inputDevice}`)}
        />
        <Fact
          icon="smartphone"
          name={t('session.facts.screen')}
          value={t(session.screenOn ? 'session.screenOn' : 'session.screenOff')}
        />
        <Fact
          icon={lockStateAtStart === 'locked' ? 'lock' : 'lock-open'}
          name={t('session.facts.lock')}
          value={t(`session.lockMode.${lockStateAtStart}`)}
        />
        {session.duringCall && (
          <Fact
            icon="phone-call"
            name={t('session.facts.call')}
            value={t('session.yes')}
          />
        )}
        {noAlertReason !== null && (
          <Fact
            icon="bell-off"
            name={t('session.facts.alert')}
            value={t(`session.noAlertReason.${noAlertReason}`)}
          />
        )}
      </View>
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  times: { gap: 2, padding: CARD_PADDING },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: CARD_PADDING,
    paddingVertical: CARD_PADDING / 2,
  },
  fact: {
    flexDirection: 'row',
    gap: 10,
    width: '50%',
    paddingRight: 8,
    paddingVertical: CARD_PADDING / 2,
  },
  fullWidth: { width: '100%' },
  factIcon: { paddingTop: 9 },
  factTexts: { flex: 1 },
})
