import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { EmptyState } from '@/components/EmptyState'
import { useAreAppNamesReported } from '@/components/useAreAppNamesReported'
import { RECENT_DAY_COUNT, type AppFilter } from '@/features/apps/appList'
import { useLocalizer } from '@/services/runtimeContext'

const ICON_BY_CAUSE = {
  search: 'search-x',
  granted: 'mic-off',
  trusted: 'star',
  recent: 'clock',
} as const

interface NoMatchStateProps {
  filter: AppFilter
  hasQuery: boolean
  onShowAll: () => void
}

export function NoMatchState({
  filter,
  hasQuery,
  onShowAll,
}: NoMatchStateProps): ReactNode {
  const { t } = useLocalizer()
  const navigation = useNavigation()
  const areAppNamesReported = useAreAppNamesReported()
  const cause = hasQuery || filter === 'all' ? 'search' : filter

  if (cause === 'recent' && !areAppNamesReported) {
    return (
      <EmptyState
        icon="circle-question-mark"
        title={t('apps.noMatch.recentWithoutNames.title')}
        description={t('apps.noMatch.recentWithoutNames.description')}
        action={{
          title: t('common.getExactAppNames'),
          onPress: () => navigation.navigate('ExactAppNames'),
        }}
      />
    )
  }
  return (
    <EmptyState
      icon={ICON_BY_CAUSE[cause]}
      title={t(`apps.noMatch.${cause}.title`)}
      description={t(`apps.noMatch.${cause}.description`, {
        dayCount: RECENT_DAY_COUNT,
      })}
      action={{ title: t('apps.showAll'), onPress: onShowAll }}
    />
  )
}
