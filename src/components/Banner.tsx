import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CARD_PADDING } from './Card'
import { Icon, type IconName } from './Icon'
import { GAP, RADIUS, useTheme, type Tone } from './theme'
import { ThemedText } from './ThemedText'
import { Touchable } from './Touchable'

export interface BannerAction {
  title: string
  onPress: () => void
}

export interface BannerProps {
  tone: Tone
  icon: IconName
  title: string
  description?: string
  actions?: readonly BannerAction[]
}

/** The actions sit beside the text, and move below it when they do not fit. */
export function Banner({
  tone,
  icon,
  title,
  description,
  actions = [],
}: BannerProps): ReactNode {
  const { accent, surface } = useTheme()[tone]
  return (
    <View style={[styles.banner, { backgroundColor: surface }]}>
      <View accessible aria-live="polite" style={styles.message}>
        <Icon name={icon} color={accent} />
        <View style={styles.texts}>
          <ThemedText variant="label" color={accent}>
            {title}
          </ThemedText>
          {description !== undefined && (
            <ThemedText variant="detail" color={accent}>
              {description}
            </ThemedText>
          )}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Touchable
              key={action.title}
              onPress={action.onPress}
              style={styles.action}
            >
              <ThemedText variant="label" color={accent} isCentered>
                {action.title}
              </ThemedText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: CARD_PADDING,
    paddingRight: 4,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    gap: GAP,
    paddingVertical: 10,
    paddingRight: 8,
  },
  texts: { flex: 1, gap: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '100%',
  },
  action: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: RADIUS.button,
  },
})
