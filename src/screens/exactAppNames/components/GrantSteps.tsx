import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CARD_PADDING, RowGroup } from '@/components/Card'
import { Row } from '@/components/Row'
import { Section } from '@/components/Section'
import { useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useLocalizer } from '@/services/runtimeContext'
import { ShellCommand } from './ShellCommand'

const STEPS = ['debugging', 'connect', 'run'] as const

function StepNumber({ value }: { value: number }): ReactNode {
  const { accent, surface } = useTheme().primary
  return (
    <View style={[styles.number, { backgroundColor: surface }]}>
      <ThemedText variant="detailLabel" color={accent} isTabular>
        {value}
      </ThemedText>
    </View>
  )
}

export function GrantSteps(): ReactNode {
  const { t } = useLocalizer()
  return (
    <Section
      title={t('exactNames.grant.title')}
      note={t('exactNames.grant.note')}
    >
      <RowGroup>
        {STEPS.map((step, index) => (
          <View key={step}>
            <Row
              leading={<StepNumber value={index + 1} />}
              title={t(`exactNames.grant.${step}.title`)}
              description={t(`exactNames.grant.${step}.description`)}
            />
            {step === 'run' && (
              <View style={styles.command}>
                <ShellCommand verb="grant" />
              </View>
            )}
          </View>
        ))}
      </RowGroup>
    </Section>
  )
}

const styles = StyleSheet.create({
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 6,
    borderRadius: 13,
  },
  command: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
})
