import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import type { StatusBadge } from '@/types/lock'
import { AllowanceCountdown } from './AllowanceCountdown'
import { StatusDescription } from './StatusDescription'
import { StatusEmblem } from './StatusEmblem'

const MIN_TALL_WINDOW_HEIGHT = 760

const APPEARANCES: Record<
  StatusBadge | 'lockNotHeld',
  { icon: IconName; tone: Tone }
> = {
  idle: { icon: 'shield-check', tone: 'success' },
  lockNotHeld: { icon: 'shield-alert', tone: 'warning' },
  inUse: { icon: 'mic', tone: 'danger' },
  locked: { icon: 'lock', tone: 'primary' },
  temporarilyAllowed: { icon: 'timer', tone: 'warning' },
  guardOff: { icon: 'shield-off', tone: 'neutral' },
}

/** The badge and its explanation. It takes the height that the cards leave free. */
export function StatusHeader(): ReactNode {
  const { t } = useLocalizer()
  const { refresh } = useCommands()
  const { height } = useWindowDimensions()
  const badge = useGuardStore((snapshot) => snapshot.badge)
  const mode = useGuardStore(({ lock }) => lock.mode)
  const isGuardEnabled = useGuardStore(({ settings }) => settings.guardEnabled)
  const isLockNotHeld = badge === 'idle' && mode === 'locked'

  return (
    <View style={styles.header}>
      <StatusEmblem
        {...APPEARANCES[isLockNotHeld ? 'lockNotHeld' : badge]}
        size={height >= MIN_TALL_WINDOW_HEIGHT ? 148 : 92}
        isPulsing={badge === 'inUse'}
      />
      <ThemedText
        role="heading"
        aria-live="polite"
        variant="display"
        maxFontSizeMultiplier={1.5}
        isCentered
        style={styles.title}
      >
        {t(`status.badge.${badge}`)}
      </ThemedText>
      {badge !== 'temporarilyAllowed' && <StatusDescription badge={badge} />}
      {mode === 'temp' && <AllowanceCountdown />}
      {badge === 'guardOff' && isGuardEnabled && (
        <Button
          title={t('common.tryAgain')}
          variant="text"
          onPress={() => void refresh()}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: 4,
  },
  title: { alignSelf: 'stretch', marginTop: 6 },
})
