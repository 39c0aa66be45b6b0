import type { ReactNode } from 'react'
import type { RowProps } from '@/components/Row'
import { SwitchRow } from '@/components/SwitchRow'
import { useCommands, useGuardStore } from '@/services/runtimeContext'
import type { Settings } from '@/types/settings'

type BooleanField = {
  [Field in keyof Settings]: Settings[Field] extends boolean ? Field : never
}[keyof Settings]

interface SettingSwitchProps extends Pick<
  RowProps,
  'title' | 'description' | 'icon' | 'disabled'
> {
  field: BooleanField
  /** Decides whether and when the switch turns on, by calling `enable`. */
  gate?: (enable: () => void) => void
}

/** A switch bound to one field of `Settings`. */
export function SettingSwitch({
  field,
  gate,
  ...rowProps
}: SettingSwitchProps): ReactNode {
  const { updateSettings } = useCommands()
  const isOn = useGuardStore(({ settings }) => settings[field])

  function changeValue(value: boolean): void {
    const save = (): void => void updateSettings({ [field]: value })
    if (value && gate) gate(save)
    else save()
  }

  return <SwitchRow {...rowProps} isOn={isOn} onChange={changeValue} />
}
