import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'

const APPLICATION_ID = 'app.micwarden'

/** The command that grants or revokes the DUMP permission, as selectable text. */
export function ShellCommand({
  verb,
}: {
  verb: 'grant' | 'revoke'
}): ReactNode {
  const theme = useTheme()
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: theme.background, borderColor: theme.border },
      ]}
    >
      <ThemedText
        variant="detail"
        isMuted={false}
        selectable
        style={styles.command}
      >
        {`adb shell pm ${verb} ${APPLICATION_ID} android.permission.DUMP`}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { padding: 12, borderWidth: 1, borderRadius: RADIUS.button },
  command: { fontFamily: 'monospace' },
})
