import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { LinkRow, Row } from '@/components/Row'
import { useTheme } from '@/components/theme'
import type { GuardCheck } from '@/features/settings/guardChecks'
import { useCommands, useLocalizer } from '@/services/runtimeContext'

function CheckMark({ isReady }: { isReady: boolean }): ReactNode {
  const { accent, surface } = useTheme()[isReady ? 'success' : 'warning']
  return (
    <View style={[styles.mark, { backgroundColor: surface }]}>
      <Icon
        name={isReady ? 'check' : 'triangle-alert'}
        size={16}
        color={accent}
      />
    </View>
  )
}

export function CheckRow({ id, isReady }: GuardCheck): ReactNode {
  const { t } = useLocalizer()
  const { openSettings, updateSettings } = useCommands()
  const rowProps = {
    leading: <CheckMark isReady={isReady} />,
    title: t(`keepRunning.checks.${id}.title`),
    description: t(`keepRunning.checks.${id}.${isReady ? 'ready' : 'pending'}`),
  }
  if (id !== 'startAtBoot') {
    return (
      <LinkRow {...rowProps} isExternal onPress={() => void openSettings(id)} />
    )
  }
  if (isReady) return <Row {...rowProps} />
  return (
    <Row
      {...rowProps}
      trailing={<Icon name="power" size={18} />}
      onPress={() => void updateSettings({ startAtBoot: true })}
    />
  )
}

const styles = StyleSheet.create({
  mark: { padding: 7, borderRadius: 15 },
})
