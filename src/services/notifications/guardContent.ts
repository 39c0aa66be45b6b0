import { getEffectiveLock, type GuardState } from '@/features/guard/guardState'
import { getLockProblem, getStatusBadge } from '@/features/lock/lockStatus'
import { hasAutoLockRule } from '@/features/lock/lockTransitions'
import type { Localizer } from '@/i18n/createLocalizer'
import type { GuardStatus } from '@/types/bridge'
import {
  GUARD_NOTIFICATION_ID,
  type LocalNotification,
  type NotificationButton,
} from '@/types/notification'
import { createAllowButton } from './alertContent'

const ALLOW_BUTTON_MINUTES = 5

function canLockFromBackground(status: GuardStatus): boolean {
  return status.hasMicrophonePermission && status.hasMicrophoneServiceType
}

function getBody(
  state: GuardState,
  status: GuardStatus,
  { t, formatTime }: Localizer
): string {
  const { mode, tempUntil } = getEffectiveLock(state)
  const problem = getLockProblem(state, status)
  if (problem) return t(`notifications.guard.problem.${problem}`)
  const willLockLater = mode === 'temp' || hasAutoLockRule(state.settings)
  if (mode !== 'locked' && willLockLater && !canLockFromBackground(status)) {
    return t('notifications.guard.autoLockNeedsRestore')
  }
  if (tempUntil !== null) {
    return t('notifications.guard.allowed', { time: formatTime(tempUntil) })
  }
  const badge = getStatusBadge(state, status)
  if (badge === 'locked') return t('notifications.guard.locked')
  if (badge !== 'inUse') return t('notifications.guard.watching')
  return status.isPhoneCallActive
    ? t('notifications.guard.phoneCall')
    : t('notifications.guard.recording')
}

function listButtons(
  state: GuardState,
  status: GuardStatus,
  localizer: Localizer
): NotificationButton[] {
  const lockButton: NotificationButton = {
    title: localizer.t('notifications.action.lock'),
    action: { type: 'lock' },
    opensApp: !canLockFromBackground(status),
  }
  const unlockButton: NotificationButton = {
    title: localizer.t('notifications.action.unlock'),
    action: { type: 'unlock' },
    opensApp: false,
  }
  switch (getEffectiveLock(state).mode) {
    case 'unlocked':
      return [lockButton]
    case 'temp':
      return [lockButton, unlockButton]
    case 'locked':
      return [unlockButton, createAllowButton(ALLOW_BUTTON_MINUTES, localizer)]
  }
}

/** Null while Guard is off or the service is not running. */
export function createGuardNotification(
  state: GuardState,
  status: GuardStatus,
  localizer: Localizer
): LocalNotification | null {
  const badge = getStatusBadge(state, status)
  if (badge === 'guardOff') return null
  const titleKey = badge === 'temporarilyAllowed' ? 'idle' : badge
  return {
    id: GUARD_NOTIFICATION_ID,
    channelId: 'guard',
    title: localizer.t(`notifications.guard.title.${titleKey}`),
    body: getBody(state, status, localizer),
    pressAction: { type: 'openStatus' },
    buttons: listButtons(state, status, localizer),
  }
}
