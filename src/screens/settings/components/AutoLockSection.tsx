import type { ReactNode } from 'react'
import { View } from 'react-native'
import { RowGroup } from '@/components/Card'
import { Section } from '@/components/Section'
import { useMicrophonePermissionGate } from '@/components/useMicrophonePermissionGate'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import { ALLOWANCE_MINUTES } from '@/types/settings'
import { AutoLockProblems } from './AutoLockProblems'
import { ScheduleTimes } from './ScheduleTimes'
import { SegmentedRow } from './SegmentedRow'
import { SettingSwitch } from './SettingSwitch'
import { WeekdayPicker } from './WeekdayPicker'

export function AutoLockSection(): ReactNode {
  const { t } = useLocalizer()
  const { updateSettings } = useCommands()
  const settings = useGuardStore((snapshot) => snapshot.settings)
  const { runWithPermission, permissionSheet } = useMicrophonePermissionGate()

  return (
    <Section title={t('settings.autoLock.section')}>
      <RowGroup>
        <SettingSwitch
          field="lockOnScreenOff"
          icon="smartphone"
          title={t('settings.autoLock.lockOnScreenOff')}
          gate={runWithPermission}
        />
        <SettingSwitch
          field="releaseOnUnlock"
          icon="lock-open"
          title={t('settings.autoLock.releaseOnUnlock')}
          description={t('settings.autoLock.releaseOnUnlockDescription')}
          disabled={!settings.lockOnScreenOff}
        />
        <SettingSwitch
          field="lockOnUnlock"
          icon="key-round"
          title={t('settings.autoLock.lockOnUnlock')}
          gate={runWithPermission}
        />
        <View>
          <SettingSwitch
            field="scheduleEnabled"
            icon="calendar-clock"
            title={t('settings.autoLock.schedule')}
            gate={runWithPermission}
          />
          {settings.scheduleEnabled && (
            <>
              <ScheduleTimes />
              <WeekdayPicker />
            </>
          )}
        </View>
      </RowGroup>
      <AutoLockProblems
        onRequestPermission={() => runWithPermission(() => {})}
      />
      <RowGroup>
        <SegmentedRow
          icon="timer"
          title={t('settings.allowance')}
          options={ALLOWANCE_MINUTES}
          selectedOption={settings.tempDefaultMin}
          formatOption={(minutes) => t('time.minutes', { minutes })}
          onSelect={(tempDefaultMin) => void updateSettings({ tempDefaultMin })}
        />
      </RowGroup>
      {permissionSheet}
    </Section>
  )
}
