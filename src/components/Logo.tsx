import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { useTheme } from './theme'

/** The same path as the launcher icon's foreground. */
const SHIELD_WITH_MICROPHONE =
  'M12 1.5 20 4.5V11.2C20 16.3 16.8 20.5 12 22.5 7.2 20.5 4 16.3 4 11.2V4.5Z M12 6A2 2 0 0 0 10 8V11.5A2 2 0 0 0 14 11.5V8A2 2 0 0 0 12 6Z M7.6 11.2V11.5A4.4 4.4 0 0 0 11.3 15.84V17.8H12.7V15.84A4.4 4.4 0 0 0 16.4 11.5V11.2H15V11.5A3 3 0 0 1 9 11.5V11.2Z'

export function Logo({ size }: { size: number }): ReactNode {
  const theme = useTheme()
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-3 -3 30 30">
        <Rect
          x={-3}
          y={-3}
          width={30}
          height={30}
          rx={8.5}
          fill={theme.primary.accent}
        />
        <Path
          d={SHIELD_WITH_MICROPHONE}
          fill={theme.onAccent}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  )
}
