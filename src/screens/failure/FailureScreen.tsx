import { useEffect, type ComponentProps, type ReactNode } from 'react'
import { EmptyState } from '@/components/EmptyState'
import { ScreenBody } from '@/components/ScreenBody'
import { useDependencies } from '@/services/runtimeContext'

/** Replaces the navigator, which would otherwise be the one to hide the splash screen. */
export function FailureScreen(
  props: ComponentProps<typeof EmptyState>
): ReactNode {
  const { screenPlatform } = useDependencies()
  useEffect(() => void screenPlatform.hideSplashScreen(), [screenPlatform])
  return (
    <ScreenBody>
      <EmptyState tone="warning" {...props} />
    </ScreenBody>
  )
}
