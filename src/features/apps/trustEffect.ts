import type { AppIndex } from '@/types/app'

/** When trust can suppress an alert on this phone. `onScreen` applies `skipAlertForTrustedForeground`. */
export type TrustEffect = 'always' | 'onScreen' | 'none'

interface TrustConditions {
  areAppNamesReported: boolean
  skipAlertForTrustedForeground: boolean
  hasUsageAccess: boolean
}

export function getTrustEffect({
  areAppNamesReported,
  skipAlertForTrustedForeground,
  hasUsageAccess,
}: TrustConditions): TrustEffect {
  if (areAppNamesReported) return 'always'
  return skipAlertForTrustedForeground && hasUsageAccess ? 'onScreen' : 'none'
}

/** `apps` is the index before the user trusts an app. */
export function shouldExplainTrust(
  apps: AppIndex,
  trustEffect: TrustEffect
): boolean {
  return (
    trustEffect === 'none' && ![...apps.values()].some((app) => app.trusted)
  )
}
