import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import BootSplash from 'react-native-bootsplash'
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback'
import type { HapticEffect, ScreenPlatform } from '@/types/platform'
import { version } from '../../package.json'

const HAPTIC_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
}

function pickTime(
  initialTime: string,
  uses24HourClock: boolean
): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'time',
      // In UTC every time of day exists, also on the day of a daylight-saving change.
      timeZoneName: 'UTC',
      value: new Date(`2000-01-01T${initialTime}:00Z`),
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) =>
        resolve(date.toISOString().slice(11, 16)),
      onDismiss: () => resolve(null),
      onError: reject,
    })
  })
}

export function createScreenPlatform(): ScreenPlatform {
  return {
    appVersion: version,
    pickTime,
    playHaptic: (effect) => trigger(HAPTIC_TYPES[effect]),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  }
}
