import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppNamesNotice } from '@/components/AppNamesNotice'
import { Banner, type BannerAction } from '@/components/Banner'
import { CARD_PADDING, RowGroup } from '@/components/Card'
import { Section } from '@/components/Section'
import { useAreAppNamesReported } from '@/components/useAreAppNamesReported'
import {
  findAlertProblem,
  type AlertProblem,
} from '@/features/settings/settingsProblems'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
  useSystemStore,
} from '@/services/runtimeContext'
import { SettingSwitch } from './SettingSwitch'

function AlertProblemBanner({ problem }: { problem: AlertProblem }): ReactNode {
  const { t } = useLocalizer()
  const { openSettings, updateSettings } = useCommands()
  const remedies: Record<AlertProblem, BannerAction['onPress']> = {
    notificationsOff: () => void openSettings('notifications'),
    everyStartMuted: () => void updateSettings({ alertUnknown: true }),
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title={t(`settings.alerts.problem.${problem}.title`)}
      description={t(`settings.alerts.problem.${problem}.description`)}
      actions={[{ title: t('settings.turnOn'), onPress: remedies[problem] }]}
    />
  )
}

export function AlertsSection(): ReactNode {
  const { t } = useLocalizer()
  const settings = useGuardStore((snapshot) => snapshot.settings)
  const systemStatus = useSystemStore((snapshot) => snapshot.systemStatus)
  const areAppNamesReported = useAreAppNamesReported()
  const problem = findAlertProblem(settings, {
    areNotificationsEnabled: systemStatus?.areNotificationsEnabled ?? true,
    areAppNamesReported,
  })
  const isSkipIneffective =
    settings.skipAlertForTrustedForeground &&
    systemStatus?.hasUsageAccess === false

  return (
    <Section title={t('settings.alerts.section')}>
      <RowGroup>
        <SettingSwitch
          field="alertsEnabled"
          icon="bell"
          title={t('settings.alerts.enabled')}
        />
        <SettingSwitch
          field="alertSound"
          icon="volume-2"
          title={t('settings.alerts.sound')}
          disabled={!settings.alertsEnabled}
        />
        <View>
          <SettingSwitch
            field="alertUnknown"
            icon="circle-question-mark"
            title={t('settings.alerts.unknown')}
            disabled={!settings.alertsEnabled}
          />
          {!areAppNamesReported && (
            <View style={styles.notice}>
              <AppNamesNotice text={t('settings.alerts.unknownNotice')} />
            </View>
          )}
        </View>
        <SettingSwitch
          field="skipAlertForTrustedForeground"
          icon="star"
          title={t('settings.alerts.skipTrusted')}
          description={
            isSkipIneffective
              ? t('settings.alerts.skipTrustedNeedsUsageAccess')
              : t('settings.alerts.skipTrustedDescription')
          }
          disabled={!settings.alertsEnabled}
        />
        <SettingSwitch
          field="unlockSummaryEnabled"
          icon="list-checks"
          title={t('settings.alerts.unlockSummary')}
          description={t('settings.alerts.unlockSummaryDescription')}
        />
      </RowGroup>
      {problem && <AlertProblemBanner problem={problem} />}
    </Section>
  )
}

const styles = StyleSheet.create({
  notice: {
    paddingLeft: CARD_PADDING + 4,
    paddingRight: CARD_PADDING - 4,
    paddingBottom: 8,
  },
})
