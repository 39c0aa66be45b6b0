import type { ComponentProps, ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import { EmptyState } from '@/components/EmptyState'
import { SkeletonRows } from '@/components/SkeletonRows'
import {
  useCommands,
  useGuardStore,
  useLocalizer,
} from '@/services/runtimeContext'
import type { HistorySnapshot } from '@/services/stores'

interface NoSessionsStateProps {
  loadStatus: HistorySnapshot['loadStatus']
  /** Whether any session is loaded, regardless of the filters. */
  hasSessions: boolean
  /** A banner, which leaves room for the gap rows below it. */
  isCompact: boolean
  onResetFilters: () => void
}

/** Says why the list has no session: it is loading, failed to load, is empty, or has no match. */
export function NoSessionsState({
  loadStatus,
  hasSessions,
  isCompact,
  onResetFilters,
}: NoSessionsStateProps): ReactNode {
  const { t } = useLocalizer()
  const { loadHistory, updateSettings } = useCommands()
  const isGuardEnabled = useGuardStore(({ settings }) => settings.guardEnabled)

  function getContent(): ComponentProps<typeof EmptyState> {
    if (loadStatus === 'failed') {
      return {
        icon: 'triangle-alert',
        tone: 'danger',
        title: t('history.loadFailure.title'),
        description: t('history.loadFailure.description'),
        action: {
          title: t('common.tryAgain'),
          onPress: () => void loadHistory(),
        },
      }
    }
    if (hasSessions) {
      return {
        icon: 'search-x',
        title: t('history.noMatch.title'),
        description: t('history.noMatch.description'),
        action: { title: t('history.noMatch.action'), onPress: onResetFilters },
      }
    }
    return {
      icon: 'history',
      title: t('history.empty.title'),
      description: t('history.empty.description'),
      action: isGuardEnabled
        ? undefined
        : {
            title: t('history.empty.action'),
            onPress: () => void updateSettings({ guardEnabled: true }),
          },
    }
  }

  if (loadStatus === 'notRequested' || loadStatus === 'loading') {
    return <SkeletonRows rowCount={isCompact ? 2 : 7} />
  }
  const content = getContent()
  if (!isCompact) return <EmptyState {...content} />
  const { action, tone = 'primary', ...bannerProps } = content
  return <Banner {...bannerProps} tone={tone} actions={action && [action]} />
}

/** For a load that failed after the newest sessions were read. */
export function LoadFailureBanner(): ReactNode {
  const { t } = useLocalizer()
  const { loadHistory } = useCommands()
  return (
    <Banner
      tone="danger"
      icon="triangle-alert"
      title={t('history.loadFailure.olderTitle')}
      description={t('history.loadFailure.description')}
      actions={[
        { title: t('common.tryAgain'), onPress: () => void loadHistory() },
      ]}
    />
  )
}
