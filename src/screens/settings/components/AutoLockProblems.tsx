import type { ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import type { IconName } from '@/components/Icon'
import {
  listAutoLockProblems,
  type AutoLockProblem,
} from '@/features/settings/settingsProblems'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
  useSystemStore,
} from '@/services/runtimeContext'
import { DEFAULT_SETTINGS } from '@/types/settings'

const PROBLEM_ICONS: Record<AutoLockProblem, IconName> = {
  guardOff: 'shield-off',
  permissionMissing: 'mic-off',
  noWeekday: 'calendar-off',
  inexactAlarms: 'alarm-clock',
}

/** One banner, with its remedy, for each reason why a rule cannot act. */
export function AutoLockProblems({
  onRequestPermission,
}: {
  onRequestPermission: () => void
}): ReactNode {
  const { t } = useLocalizer()
  const { openSettings, updateSettings } = useCommands()
  const settings = useGuardStore((snapshot) => snapshot.settings)
  const isGuardRunning = useGuardStore(({ badge }) => badge !== 'guardOff')
  const hasMicrophonePermission = useGuardStore(
    ({ microphonePermission }) => microphonePermission === 'granted'
  )
  const canScheduleExactAlarms = useSystemStore(
    ({ systemStatus }) => systemStatus?.canScheduleExactAlarms ?? true
  )
  const remedies: Record<AutoLockProblem, () => void> = {
    guardOff: () => void updateSettings({ guardEnabled: true }),
    permissionMissing: onRequestPermission,
    noWeekday: () =>
      void updateSettings({ scheduleDays: DEFAULT_SETTINGS.scheduleDays }),
    inexactAlarms: () => void openSettings('exactAlarms'),
  }

  return listAutoLockProblems(settings, {
    isGuardRunning,
    hasMicrophonePermission,
    canScheduleExactAlarms,
  }).map((problem) => (
    <Banner
      key={problem}
      tone={problem === 'inexactAlarms' ? 'primary' : 'warning'}
      icon={PROBLEM_ICONS[problem]}
      title={t(`settings.autoLock.problem.${problem}.title`)}
      description={t(`settings.autoLock.problem.${problem}.description`)}
      actions={[
        {
          title: t(`settings.autoLock.problem.${problem}.action`),
          onPress: remedies[problem],
        },
      ]}
    />
  ))
}
