import type { HapticEffect, ScreenPlatform } from '@/types/platform'
import { version } from '../../package.json'

export class FakeScreenPlatform implements ScreenPlatform {
  readonly appVersion = version
  readonly playedHaptics: HapticEffect[] = []
  isSplashScreenVisible = true

  /** Stands for the user in the time picker; the default cancels it. */
  pickTime: ScreenPlatform['pickTime'] = async () => null

  playHaptic = (effect: HapticEffect): void => {
    this.playedHaptics.push(effect)
  }

  hideSplashScreen = async (): Promise<void> => {
    this.isSplashScreenVisible = false
  }
}
