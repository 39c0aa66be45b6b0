import type { ReactNode } from 'react'
import { LONG_NAME_APP } from '../sampleApps'
import {
  Action,
  changePhoneSettings,
  Checkbox,
  Group,
  type DeviceProps,
} from './controls'

const TIME_STEPS = {
  '1 min': 60,
  '5 min': 300,
  '1 hour': 3600,
  '1 day': 86_400,
}

const SETTING_TITLES = [
  ['hasMicrophonePermission', 'MicWarden may use the microphone'],
  ['areNotificationsEnabled', 'Notifications allowed'],
  ['hasUsageAccess', 'Usage Access granted'],
  ['canScheduleExactAlarms', 'Exact alarms allowed'],
  ['isBatteryOptimizationIgnored', 'Exempt from battery optimization'],
  ['areUnusedAppRestrictionsEnabled', 'Unused-app restrictions apply'],
  ['isSystemToggleOn', 'System microphone toggle on'],
  ['canCapture', 'The lock can open the microphone'],
] as const

export function PhoneControls({ device }: DeviceProps): ReactNode {
  const { isKeyguardLocked, audioMode, apps } = device.phone.state
  return (
    <Group title="Phone">
      {isKeyguardLocked ? (
        <Action title="Unlock the phone" run={device.unlockDevice} />
      ) : (
        <Action title="Turn the screen off" run={device.turnScreenOff} />
      )}
      {audioMode === 'normal' ? (
        <Action title="Start a call" run={device.startCall} />
      ) : (
        <Action title="End the call" run={device.endCall} />
      )}
      <Action title="Tap the tile" run={device.pressTile} />
      {apps.has(LONG_NAME_APP.packageName) ? (
        <Action
          title="Uninstall the new app"
          run={() => device.uninstallApp(LONG_NAME_APP.packageName)}
        />
      ) : (
        <Action
          title="Install an app"
          run={() => device.installApp(LONG_NAME_APP)}
        />
      )}
      <Action title="Kill the process" run={device.killProcess} />
      <Action title="Reboot" run={() => device.rebootDevice(60)} />
      <Action title="Open MicWarden" run={device.openApp} />
      {Object.entries(TIME_STEPS).map(([title, seconds]) => (
        <Action
          key={title}
          title={`Skip ${title}`}
          run={() => device.advanceTime(seconds)}
        />
      ))}
    </Group>
  )
}

export function SettingControls({ device }: DeviceProps): ReactNode {
  const { settings, openedSettingsPages } = device.phone.state
  const { locale } = settings
  const openedPage = openedSettingsPages.at(-1)
  return (
    <Group title="Android's settings">
      {SETTING_TITLES.map(([name, title]) => (
        <Checkbox
          key={name}
          title={title}
          isChecked={settings[name]}
          onChange={(value) => changePhoneSettings(device, { [name]: value })}
        />
      ))}
      <Checkbox
        title="Accept permission dialogs"
        isChecked={settings.permissionAnswer === 'granted'}
        onChange={(isAccepted) =>
          device.changePhoneSettings({
            permissionAnswer: isAccepted ? 'granted' : 'denied',
          })
        }
      />
      <Checkbox
        title="French"
        isChecked={locale.languageCodes[0] === 'fr'}
        onChange={(isFrench) =>
          changePhoneSettings(device, {
            locale: { ...locale, languageCodes: [isFrench ? 'fr' : 'en'] },
          })
        }
      />
      <Checkbox
        title="24-hour clock"
        isChecked={locale.uses24HourClock}
        onChange={(uses24HourClock) =>
          changePhoneSettings(device, {
            locale: { ...locale, uses24HourClock },
          })
        }
      />
      {openedPage && (
        <p role="status">
          MicWarden opened the page “{openedPage.page}” {openedPage.packageName}
        </p>
      )}
    </Group>
  )
}
