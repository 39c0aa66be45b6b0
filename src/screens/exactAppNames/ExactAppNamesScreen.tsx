import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, RowGroup } from '@/components/Card'
import { DetailScreen } from '@/components/DetailScreen'
import { Emblem } from '@/components/Emblem'
import { Row } from '@/components/Row'
import { Section } from '@/components/Section'
import { ThemedText } from '@/components/ThemedText'
import { useAreAppNamesReported } from '@/components/useAreAppNamesReported'
import { useLocalizer } from '@/services/runtimeContext'
import { GrantSteps } from './components/GrantSteps'
import { ShellCommand } from './components/ShellCommand'
import { StatusCheck } from './components/StatusCheck'

const PERMISSION_FACTS = [
  { key: 'scope', icon: 'key-round' },
  { key: 'use', icon: 'audio-lines' },
  { key: 'storage', icon: 'smartphone' },
] as const

const LIMITS = [
  { key: 'unknown', icon: 'circle-question-mark' },
  { key: 'dictation', icon: 'keyboard' },
] as const

export function ExactAppNamesScreen(): ReactNode {
  const { t } = useLocalizer()
  const isOn = useAreAppNamesReported()
  const status = isOn ? 'on' : 'off'
  return (
    <DetailScreen
      title={t('exactNames.title')}
      actions={<StatusCheck status={status} />}
    >
      <View style={styles.status}>
        <Emblem
          icon={isOn ? 'badge-check' : 'scan-search'}
          tone={isOn ? 'success' : 'neutral'}
          size={104}
        />
        <ThemedText role="heading" variant="title" isCentered>
          {t(`exactNames.status.${status}.title`)}
        </ThemedText>
        <ThemedText variant="paragraph" isMuted isCentered>
          {t(`exactNames.status.${status}.description`)}
        </ThemedText>
      </View>
      <Section title={t('exactNames.permission.title')}>
        <RowGroup>
          {PERMISSION_FACTS.map(({ key, icon }) => (
            <Row
              key={key}
              icon={icon}
              title={t(`exactNames.permission.${key}.title`)}
              description={t(`exactNames.permission.${key}.description`)}
            />
          ))}
        </RowGroup>
      </Section>
      {!isOn && <GrantSteps />}
      <Section title={t('exactNames.limits.title')}>
        <RowGroup>
          {LIMITS.map(({ key, icon }) => (
            <Row
              key={key}
              icon={icon}
              title={t(`exactNames.limits.${key}.title`)}
              description={t(`exactNames.limits.${key}.description`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('exactNames.revoke.title')}>
        <Card style={styles.revoke}>
          <ThemedText variant="detail">
            {t('exactNames.revoke.description')}
          </ThemedText>
          <ShellCommand verb="revoke" />
        </Card>
      </Section>
    </DetailScreen>
  )
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: 6, paddingHorizontal: 8 },
  revoke: { gap: 10 },
})
