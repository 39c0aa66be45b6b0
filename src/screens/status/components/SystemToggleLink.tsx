import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { RADIUS, useTheme } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useCommands, useLocalizer } from '@/services/runtimeContext'

/** Lower than a `LinkRow`, because the pinned card takes its height from the content. */
export function SystemToggleLink(): ReactNode {
  const { t } = useLocalizer()
  const { accent } = useTheme().primary
  const { openSettings } = useCommands()
  return (
    <Touchable onPress={() => void openSettings('privacy')} style={styles.link}>
      <Icon name="toggle-left" color={accent} />
      <View style={styles.texts}>
        <ThemedText variant="label" color={accent}>
          {t('status.action.systemToggle')}
        </ThemedText>
        <ThemedText variant="caption">
          {t('status.action.systemToggleNote')}
        </ThemedText>
      </View>
      <Icon name="external-link" size={16} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
  },
  texts: { flex: 1 },
})
