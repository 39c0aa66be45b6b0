import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { MIN_TARGET_SIZE, useTheme } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useDependencies, useLocalizer } from '@/services/runtimeContext'

/** A five-pointed star on a 24 by 24 grid. The icon font has no filled one. */
const STAR_OUTLINE =
  'M12 2.8 15 8.7 21.5 9.7 16.8 14.4 17.9 20.9 12 17.9 6.1 20.9 7.2 14.4 2.5 9.7 9 8.7Z'

interface TrustStarProps {
  appLabel: string
  isTrusted: boolean
  onChange: (isTrusted: boolean) => void
}

export function TrustStar({
  appLabel,
  isTrusted,
  onChange,
}: TrustStarProps): ReactNode {
  const { t } = useLocalizer()
  const { screenPlatform } = useDependencies()
  const theme = useTheme()
  const color = isTrusted ? theme.primary.accent : theme.control
  return (
    <Touchable
      role="switch"
      aria-checked={isTrusted}
      aria-label={t('apps.trustApp', { label: appLabel })}
      onPress={() => {
        screenPlatform.playHaptic('selection')
        onChange(!isTrusted)
      }}
      style={styles.target}
    >
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={STAR_OUTLINE}
          fill={isTrusted ? color : 'none'}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TARGET_SIZE / 2,
  },
})
