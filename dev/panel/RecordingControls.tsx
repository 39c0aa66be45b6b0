import { useState, type ReactNode } from 'react'
import { SAMPLE_APPS } from '../sampleApps'
import {
  Action,
  changePhoneSettings,
  Checkbox,
  Group,
  type DeviceProps,
} from './controls'

export function RecordingControls({ device }: DeviceProps): ReactNode {
  const { apps, recordings, settings } = device.phone.state
  const [packageName, setPackageName] = useState(
    SAMPLE_APPS.voiceMemo.packageName
  )
  const [isInBackground, setIsInBackground] = useState(false)
  const [bypassesLock, setBypassesLock] = useState(false)
  const app = apps.get(packageName)

  async function setAppPermission(isGranted: boolean): Promise<void> {
    await device.setAppPermission(packageName, isGranted)
    await changePhoneSettings(device, {})
  }

  return (
    <Group title="Another app">
      <select
        aria-label="App"
        value={packageName}
        onChange={({ target }) => setPackageName(target.value)}
      >
        {[...apps.values()]
          .filter(({ requestsMicrophone }) => requestsMicrophone)
          .map((option) => (
            <option key={option.packageName} value={option.packageName}>
              {option.label}
            </option>
          ))}
      </select>
      {app?.micGranted && (
        <Action
          title="Start recording"
          run={() =>
            device.startRecording({
              packageName,
              bypassesLock,
              isInBackground: isInBackground || !device.phone.state.isScreenOn,
            })
          }
        />
      )}
      {recordings.map((recording) => (
        <Action
          key={recording.id}
          title={`Stop ${apps.get(recording.packageName ?? '')?.label ?? 'recording'}`}
          run={() => device.stopRecording(recording.id)}
        />
      ))}
      <Checkbox
        title="It has the microphone permission"
        isChecked={app?.micGranted ?? false}
        onChange={setAppPermission}
      />
      <Checkbox
        title="It records from the background"
        isChecked={isInBackground}
        onChange={setIsInBackground}
      />
      <Checkbox
        title="It wins against the lock"
        isChecked={bypassesLock}
        onChange={setBypassesLock}
      />
      <Checkbox
        title="Android reports app names"
        isChecked={settings.reportsPackages}
        onChange={(reportsPackages) =>
          changePhoneSettings(device, { reportsPackages })
        }
      />
    </Group>
  )
}
