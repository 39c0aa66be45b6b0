import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { RowGroup } from '@/components/Card'
import { DetailScreen } from '@/components/DetailScreen'
import { Section } from '@/components/Section'
import { ThemedText } from '@/components/ThemedText'
import { useLocalizer } from '@/services/runtimeContext'
import { LicenceRow } from './components/LicenceRow'
import licences from './licences.json'

const GROUPS = ['fonts', 'libraries'] as const

/** `npm run licences` generates `licences.json`. */
export function LicencesScreen(): ReactNode {
  const { t } = useLocalizer()
  return (
    <DetailScreen title={t('about.licences.title')}>
      <ThemedText variant="paragraph" isMuted style={styles.introduction}>
        {t('about.licences.introduction')}
      </ThemedText>
      {GROUPS.map((group) => (
        <Section key={group} title={t(`about.licences.${group}`)}>
          <RowGroup>
            {licences[group].map(({ textIndex, ...project }) => (
              <LicenceRow
                key={project.name}
                {...project}
                text={licences.texts[textIndex]}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </DetailScreen>
  )
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: 4 },
})
