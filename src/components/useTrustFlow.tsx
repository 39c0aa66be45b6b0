import { useCallback, useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import {
  getTrustEffect,
  shouldExplainTrust,
  type TrustEffect,
} from '@/features/apps/trustEffect'
import {
  useAppsStore,
  useCommands,
  useGuardStore,
  useSystemStore,
} from '@/services/runtimeContext'
import { TrustSheet } from './TrustSheet'
import { useAreAppNamesReported } from './useAreAppNamesReported'

interface TrustFlow {
  trustEffect: TrustEffect
  /** Opens the sheet as well when the first trusted app would still raise alerts. */
  changeTrust: (packageName: string, isTrusted: boolean) => void
  openTrustSheet: () => void
  /** Render this once in the screen. */
  trustSheet: ReactNode
}

export function useTrustFlow(): TrustFlow {
  const { setAppTrusted } = useCommands()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const trustEffect = getTrustEffect({
    areAppNamesReported: useAreAppNamesReported(),
    skipAlertForTrustedForeground: useGuardStore(
      ({ settings }) => settings.skipAlertForTrustedForeground
    ),
    hasUsageAccess: useSystemStore(
      ({ systemStatus }) => systemStatus?.hasUsageAccess ?? false
    ),
  })
  const apps = useAppsStore((snapshot) => snapshot.apps)
  const needsExplanation = shouldExplainTrust(apps, trustEffect)

  const changeTrust = useCallback(
    (packageName: string, isTrusted: boolean): void => {
      void setAppTrusted(packageName, isTrusted)
      if (isTrusted && needsExplanation) {
        Keyboard.dismiss()
        setIsSheetVisible(true)
      }
    },
    [setAppTrusted, needsExplanation]
  )

  return {
    trustEffect,
    changeTrust,
    openTrustSheet: () => setIsSheetVisible(true),
    trustSheet: (
      <TrustSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    ),
  }
}
