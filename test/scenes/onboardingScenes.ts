import type { BrowserPhone } from '../browser/browserPhone'
import type { Scene } from './scene'

const FIRST_LAUNCH = {
  settings: { onboardingDone: false },
  hasMicrophonePermission: false,
  areNotificationsEnabled: false,
  hasUsageAccess: false,
}

async function advanceSteps({ press, t }: BrowserPhone, stepCount: number) {
  const titles = [
    t('onboarding.next'),
    t('onboarding.next'),
    t('onboarding.next'),
    t('onboarding.skip'),
  ]
  for (const title of titles.slice(0, stepCount)) await press(title)
}

export const onboardingScenes: Scene[] = [
  ...['local', 'no-audio', 'limits', 'notifications', 'usage-access'].map(
    (name, stepIndex): Scene => ({
      name: `onboarding-${name}`,
      options: FIRST_LAUNCH,
      play: (phone) => advanceSteps(phone, stepIndex),
    })
  ),
  {
    name: 'onboarding-notifications-granted',
    options: { ...FIRST_LAUNCH, areNotificationsEnabled: true },
    play: (phone) => advanceSteps(phone, 3),
  },
  {
    name: 'onboarding-usage-access-granted',
    options: { ...FIRST_LAUNCH, hasUsageAccess: true },
    play: (phone) => advanceSteps(phone, 4),
  },
]
