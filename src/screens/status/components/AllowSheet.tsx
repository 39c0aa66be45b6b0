import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RowGroup } from '@/components/Card'
import { LinkRow } from '@/components/Row'
import { Sheet } from '@/components/Sheet'
import { RADIUS, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import {
  useCommands,
  useDependencies,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import { ALLOWANCE_MINUTES } from '@/types/settings'

interface DurationButtonProps {
  minutes: number
  isDefault: boolean
  onPress: () => void
}

function DurationButton({
  minutes,
  isDefault,
  onPress,
}: DurationButtonProps): ReactNode {
  const { t } = useLocalizer()
  const theme = useTheme()
  const { accent, surface } = theme.primary
  const color = isDefault ? accent : undefined
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.duration,
        isDefault
          ? { backgroundColor: surface, borderColor: accent }
          : { backgroundColor: theme.card, borderColor: theme.card },
      ]}
    >
      <ThemedText variant="title" color={color}>
        {minutes}
      </ThemedText>
      <ThemedText variant="detail" color={color}>
        {t('status.allowSheet.unit')}
      </ThemedText>
    </Touchable>
  )
}

interface AllowSheetProps {
  isVisible: boolean
  onClose: () => void
}

export function AllowSheet({ isVisible, onClose }: AllowSheetProps): ReactNode {
  const { t } = useLocalizer()
  const { screenPlatform } = useDependencies()
  const { allowMicrophone, allowOneRecording } = useCommands()
  const defaultMinutes = useGuardStore(
    ({ settings }) => settings.tempDefaultMin
  )

  function startAllowance(command: () => Promise<void>): void {
    screenPlatform.playHaptic('selection')
    onClose()
    void command()
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('status.allowSheet.title')}
      description={t('status.allowSheet.description')}
    >
      <View style={styles.durations}>
        {ALLOWANCE_MINUTES.map((minutes) => (
          <DurationButton
            key={minutes}
            minutes={minutes}
            isDefault={minutes === defaultMinutes}
            onPress={() => startAllowance(() => allowMicrophone(minutes))}
          />
        ))}
      </View>
      <RowGroup>
        <LinkRow
          icon="mic"
          title={t('status.allowSheet.oneRecording')}
          description={t('status.allowSheet.oneRecordingNote', {
            minutes: defaultMinutes,
          })}
          onPress={() => startAllowance(allowOneRecording)}
        />
      </RowGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  durations: { flexDirection: 'row', gap: 8 },
  duration: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
})
