import { useIsFocused } from '@react-navigation/native'
import { useEffect, type ReactNode } from 'react'
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated'
import { Emblem } from '@/components/Emblem'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/components/theme'

interface StatusEmblemProps {
  icon: IconName
  tone: Tone
  size: number
  isPulsing: boolean
}

/** Contracts once when its picture changes or comes into view. */
export function StatusEmblem({
  icon,
  tone,
  size,
  isPulsing,
}: StatusEmblemProps): ReactNode {
  const isFocused = useIsFocused()
  const isMotionReduced = useReducedMotion()
  const canAnimate = isFocused && !isMotionReduced
  const emblemScale = useSharedValue(1)
  const ringScale = useSharedValue(1)

  useEffect(() => {
    if (!canAnimate) return
    emblemScale.set(
      withSequence(
        withTiming(0.9, { duration: 90 }),
        withTiming(1, { duration: 240 })
      )
    )
  }, [icon, canAnimate, emblemScale])

  useEffect(() => {
    if (!canAnimate || !isPulsing) return
    ringScale.set(withRepeat(withTiming(1.1, { duration: 800 }), -1, true))
    return () => {
      cancelAnimation(ringScale)
      ringScale.set(1)
    }
  }, [isPulsing, canAnimate, ringScale])

  const emblemStyle = useAnimatedStyle(() => ({
    transform: [{ scale: emblemScale.get() }],
  }))
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ scale: ringScale.get() }],
  }))
  return (
    <Animated.View style={emblemStyle}>
      <Emblem icon={icon} tone={tone} size={size} ringStyle={ringStyle} />
    </Animated.View>
  )
}
