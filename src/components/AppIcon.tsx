import { useState, type ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useAppsStore } from '@/services/runtimeContext'
import { Icon } from './Icon'
import { useTheme } from './theme'

interface AppIconProps {
  /** Null for an unknown app. */
  packageName: string | null
  size?: number
}

/** An app with no readable icon, such as an uninstalled one, gets a neutral tile. */
export function AppIcon({ packageName, size = 40 }: AppIconProps): ReactNode {
  const { neutral } = useTheme()
  const iconUri = useAppsStore(
    ({ apps }) => apps.get(packageName ?? '')?.iconUri
  )
  const [failedUri, setFailedUri] = useState<string | null>(null)
  const frame = { width: size, height: size, borderRadius: size * 0.28 }

  if (iconUri && iconUri !== failedUri) {
    return (
      <View aria-hidden>
        <Image
          source={{ uri: iconUri }}
          onError={() => setFailedUri(iconUri)}
          style={frame}
        />
      </View>
    )
  }
  return (
    <View style={[styles.tile, frame, { backgroundColor: neutral.surface }]}>
      <Icon
        name={packageName === null ? 'circle-question-mark' : 'layout-grid'}
        size={size * 0.5}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
})
