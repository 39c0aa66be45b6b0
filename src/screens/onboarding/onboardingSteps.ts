import type { IconName } from '@/components/Icon'
import { useSystemStore } from '@/services/runtimeContext'

export const ONBOARDING_STEPS = [
  'local',
  'noAudio',
  'limits',
  'notifications',
  'usageAccess',
] as const
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number]
export type PermissionStep = 'notifications' | 'usageAccess'

/** The step's emblem, then the icons of its three facts. */
export const STEP_ICONS: Record<
  OnboardingStep,
  Record<'emblem' | 'first' | 'second' | 'third', IconName>
> = {
  local: {
    emblem: 'smartphone',
    first: 'user-x',
    second: 'wifi-off',
    third: 'hard-drive',
  },
  noAudio: { emblem: 'ear-off', first: 'clock', second: 'eye', third: 'lock' },
  limits: {
    emblem: 'scan-search',
    first: 'circle-question-mark',
    second: 'app-window',
    third: 'settings',
  },
  notifications: {
    emblem: 'bell-ring',
    first: 'mic',
    second: 'lock',
    third: 'list-checks',
  },
  usageAccess: {
    emblem: 'app-window',
    first: 'shield-check',
    second: 'list',
    third: 'toggle-left',
  },
}

/** `step` if it asks for a permission that is granted; otherwise null. The runtime reads both permissions at each resume. */
export function useGrantedStep(step: OnboardingStep): PermissionStep | null {
  return useSystemStore(({ systemStatus }) => {
    if (step === 'notifications' && systemStatus?.areNotificationsEnabled) {
      return step
    }
    return step === 'usageAccess' && systemStatus?.hasUsageAccess ? step : null
  })
}
