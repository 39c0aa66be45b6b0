import type { ReactNode } from 'react'
import type { TestDevice } from '../../test/createTestDevice'
import type { PhoneSettings } from '../../test/fakes/phoneState'

export interface DeviceProps {
  device: TestDevice
}

export function Group({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactNode {
  return (
    <section className="group" aria-label={title}>
      <h2>{title}</h2>
      <div className="controls">{children}</div>
    </section>
  )
}

export function Action({
  title,
  run,
}: {
  title: string
  run: () => unknown
}): ReactNode {
  return (
    <button type="button" onClick={() => void run()}>
      {title}
    </button>
  )
}

interface CheckboxProps {
  title: string
  isChecked: boolean
  onChange: (isChecked: boolean) => unknown
}

export function Checkbox({
  title,
  isChecked,
  onChange,
}: CheckboxProps): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => void onChange(target.checked)}
      />
      {title}
    </label>
  )
}

/** Changes the phone as its owner would in Android's settings, and returns to the app if it was open. */
export async function changePhoneSettings(
  device: TestDevice,
  changes: Partial<PhoneSettings>
): Promise<void> {
  const wasAppVisible = device.phone.state.isAppVisible()
  await device.changePhoneSettings(changes)
  if (wasAppVisible) await device.openApp()
}
