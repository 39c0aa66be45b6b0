import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { RowGroup } from '@/components/Card'
import { DetailScreen } from '@/components/DetailScreen'
import { Logo } from '@/components/Logo'
import { LinkRow, Row } from '@/components/Row'
import { Section } from '@/components/Section'
import { ThemedText } from '@/components/ThemedText'
import { useDependencies, useLocalizer } from '@/services/runtimeContext'

const LIMITS = [
  { key: 'appNames', icon: 'circle-question-mark' },
  { key: 'wakeWords', icon: 'audio-lines' },
  { key: 'calls', icon: 'phone' },
  { key: 'lockStrength', icon: 'lock-open' },
  { key: 'manufacturers', icon: 'smartphone' },
] as const

export function AboutScreen(): ReactNode {
  const { t } = useLocalizer()
  const navigation = useNavigation()
  const { screenPlatform } = useDependencies()
  return (
    <DetailScreen title={t('about.title')}>
      <View style={styles.identity}>
        <Logo size={72} />
        <ThemedText variant="title" style={styles.name}>
          {t('common.appName')}
        </ThemedText>
        <ThemedText variant="detail">
          {t('about.version', { version: screenPlatform.appVersion })}
        </ThemedText>
      </View>
      <Banner
        tone="success"
        icon="shield-check"
        title={t('about.privacy.title')}
        description={t('about.privacy.description')}
      />
      <Section title={t('about.limitsSection')}>
        <RowGroup>
          {LIMITS.map(({ key, icon }) => (
            <Row
              key={key}
              icon={icon}
              title={t(`about.limits.${key}.title`)}
              description={t(`about.limits.${key}.description`)}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <LinkRow
          icon="scale"
          title={t('about.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
    </DetailScreen>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingBottom: 4 },
  name: { marginTop: 10 },
})
