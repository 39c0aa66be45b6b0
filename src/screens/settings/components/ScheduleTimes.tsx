import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CARD_PADDING } from '@/components/Card'
import { RADIUS, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useHasLargeText } from '@/components/useHasLargeText'
import { endsOnNextDay, getTimeOnDay } from '@/features/lock/schedule'
import {
  useCommands,
  useDependencies,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'

/** A day without a daylight-saving change, so that every time of day exists on it. */
const REFERENCE_DAY = new Date(2001, 0, 10)

interface TimeButtonProps {
  field: 'scheduleStart' | 'scheduleEnd'
  label: string
}

function TimeButton({ field, label }: TimeButtonProps): ReactNode {
  const { formatTime, uses24HourClock } = useLocalizer()
  const { screenPlatform } = useDependencies()
  const { updateSettings } = useCommands()
  const theme = useTheme()
  const timeOfDay = useGuardStore(({ settings }) => settings[field])

  async function changeTime(): Promise<void> {
    const pickedTime = await screenPlatform.pickTime(timeOfDay, uses24HourClock)
    if (pickedTime !== null) await updateSettings({ [field]: pickedTime })
  }

  return (
    <Touchable
      onPress={() => void changeTime()}
      style={[styles.button, { backgroundColor: theme.background }]}
    >
      <ThemedText variant="detail">{label}</ThemedText>
      <ThemedText variant="title" isTabular>
        {formatTime(getTimeOnDay(REFERENCE_DAY, timeOfDay))}
      </ThemedText>
    </Touchable>
  )
}

export function ScheduleTimes(): ReactNode {
  const { t } = useLocalizer()
  const hasLargeText = useHasLargeText()
  const isOvernight = useGuardStore(({ settings }) => endsOnNextDay(settings))
  const cellStyle = hasLargeText ? undefined : styles.column
  return (
    <View style={[styles.times, !hasLargeText && styles.row]}>
      <View style={cellStyle}>
        <TimeButton field="scheduleStart" label={t('settings.autoLock.from')} />
      </View>
      <View style={cellStyle}>
        <TimeButton
          field="scheduleEnd"
          label={
            isOvernight
              ? t('settings.autoLock.untilNextDay')
              : t('settings.autoLock.until')
          }
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  times: { gap: 8, paddingHorizontal: CARD_PADDING },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  button: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
})
