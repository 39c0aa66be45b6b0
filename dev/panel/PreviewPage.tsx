import { useRef, useState, type ReactNode } from 'react'
import type { SimulatorOptions } from '../simulator'
import { Action, Checkbox, Group } from './controls'
import { PhoneControls, SettingControls } from './PhoneControls'
import { PhoneOutputs } from './PhoneOutputs'
import { RecordingControls } from './RecordingControls'
import { useRunningDevice } from './useRunningDevice'

const FRESH_INSTALL: SimulatorOptions = {
  settings: { onboardingDone: false },
  hasMicrophonePermission: false,
  areNotificationsEnabled: false,
  hasUsageAccess: false,
}

/** The app in a frame of phone size, beside a panel that plays the phone. */
export function PreviewPage(): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null)
  const device = useRunningDevice(frame)
  const [launch, setLaunch] = useState({ count: 0, options: FRESH_INSTALL })
  const [isDark, setIsDark] = useState(false)
  const query = new URLSearchParams({ options: JSON.stringify(launch.options) })
  const restartWith = (options: SimulatorOptions): void =>
    setLaunch({ count: launch.count + 1, options })

  return (
    <>
      <div className={isDark ? 'phone dark' : 'phone'}>
        <div className="status-bar">
          {device?.phone.state.isKeyguardLocked && 'Screen off · '}
          {device &&
            new Date(device.phone.clock.getMoment().epochMs).toLocaleString(
              'en-GB',
              { dateStyle: 'medium', timeStyle: 'short' }
            )}
        </div>
        <iframe
          key={launch.count}
          ref={frame}
          title="MicWarden"
          src={`./phone.html?${query}`}
          inert={device?.phone.state.isKeyguardLocked}
        />
      </div>
      <aside className="panel">
        <header>
          <h1>Simulated phone</h1>
          <p>
            The real app runs on the left. This panel plays Android and the
            other apps. Nothing survives a reload.
          </p>
        </header>
        <Group title="Preview">
          <Action
            title="Load sample history"
            run={() => restartWith({ hasSampleHistory: true })}
          />
          <Action
            title="Load it with app names"
            run={() =>
              restartWith({ hasSampleHistory: true, reportsPackages: true })
            }
          />
          <Action
            title="Fresh install"
            run={() => restartWith(FRESH_INSTALL)}
          />
          <Checkbox
            title="Dark theme"
            isChecked={isDark}
            onChange={setIsDark}
          />
        </Group>
        {device && (
          <>
            <RecordingControls device={device} />
            <PhoneOutputs device={device} />
            <PhoneControls device={device} />
            <SettingControls device={device} />
          </>
        )}
      </aside>
    </>
  )
}
