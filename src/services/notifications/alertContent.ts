import type { Alert } from '@/features/alerts/alertDebounce'
import { getAppLabel } from '@/features/apps/appLabel'
import type { GuardState } from '@/features/guard/guardState'
import type { Localizer } from '@/i18n/createLocalizer'
import type { AppEntry } from '@/types/app'
import type { UnlockSummary } from '@/types/guardRecords'
import type {
  LocalNotification,
  NotificationButton,
} from '@/types/notification'

function joinSentences(sentences: (string | false | null)[]): string {
  return sentences.filter(Boolean).join(' ')
}

export function createAllowButton(
  minutes: GuardState['settings']['tempDefaultMin'],
  { t }: Localizer
): NotificationButton {
  return {
    title: t('notifications.action.allow', { minutes }),
    action: { type: 'allow', minutes },
    opensApp: false,
  }
}

function listAlertButtons(
  { kind, session }: Alert,
  { settings }: GuardState,
  localizer: Localizer
): NotificationButton[] {
  const { t } = localizer
  const buttons: NotificationButton[] = [
    {
      title: t('notifications.action.openHistory'),
      action: { type: 'openHistory' },
      opensApp: true,
    },
  ]
  if (kind === 'blocked') {
    buttons.unshift(createAllowButton(settings.tempDefaultMin, localizer))
  }
  if (session.attributedPackage !== null) {
    buttons.push({
      title: t('notifications.action.trust'),
      action: { type: 'trust', packageName: session.attributedPackage },
      opensApp: false,
    })
  }
  return buttons
}

/** The foreground app is left out: a notification has no room to say that it is only context. */
export function createAlertNotification(
  alert: Alert,
  state: GuardState,
  localizer: Localizer
): LocalNotification {
  const { t, formatTime } = localizer
  const { kind, session, recordingCount } = alert
  const app =
    session.attributedPackage === null
      ? t('notifications.alert.unknownApp')
      : getAppLabel(state.apps, session.attributedPackage)
  const time = formatTime(session.startedAt)
  return {
    id: alert.key,
    channelId: alert.hasSound ? 'alerts' : 'silentAlerts',
    title: t(`notifications.alert.title.${kind}`, { app }),
    body: joinSentences([
      session.screenOn
        ? t('notifications.alert.startedAt', { time })
        : t('notifications.alert.startedWithScreenOff', { time }),
      kind !== 'started' && t(`notifications.alert.result.${kind}`),
      session.attributedPackage === null &&
        t('notifications.alert.appNotReported'),
      recordingCount > 1 &&
        t('notifications.alert.repeatCount', {
          count: recordingCount,
          time: formatTime(alert.firstStartedAt),
        }),
    ]),
    pressAction: { type: 'openSession', sessionId: session.id },
    buttons: listAlertButtons(alert, state, localizer),
  }
}

export function createSummaryNotification(
  summary: UnlockSummary,
  { t, formatTime, formatSeconds }: Localizer
): LocalNotification {
  const { firstStartedAt, totalDurationSec, blockedCount } = summary
  const findings = joinSentences([
    firstStartedAt !== null &&
      t('notifications.summary.recordings', {
        count: summary.recordingCount,
        time: formatTime(firstStartedAt),
        duration:
          totalDurationSec === null
            ? t('notifications.summary.durationUnknown')
            : formatSeconds(totalDurationSec),
      }),
    blockedCount > 0 &&
      t('notifications.summary.blocked', { count: blockedCount }),
    summary.gapCount > 0 &&
      t('notifications.summary.notWatched', {
        duration: formatSeconds(summary.totalGapSec),
      }),
  ])
  return {
    id: 'unlockSummary',
    channelId: 'silentAlerts',
    title: t('notifications.summary.title'),
    body: t('notifications.summary.body', { findings }),
    pressAction: { type: 'openHistory' },
    buttons: [],
  }
}

export function createNewPermissionNotification(
  { packageName, label }: AppEntry,
  { t }: Localizer
): LocalNotification {
  return {
    id: `newPermission:${packageName}`,
    channelId: 'silentAlerts',
    title: t('notifications.newPermission.title', { app: label }),
    body: t('notifications.newPermission.body'),
    pressAction: { type: 'openApp', packageName },
    buttons: [],
  }
}
