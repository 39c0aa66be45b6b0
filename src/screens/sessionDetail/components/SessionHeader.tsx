import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppIcon } from '@/components/AppIcon'
import { Banner } from '@/components/Banner'
import { SessionTag } from '@/components/SessionTag'
import { Tag } from '@/components/Tag'
import { ThemedText } from '@/components/ThemedText'
import { useHasLargeText } from '@/components/useHasLargeText'
import { getSessionPackage } from '@/features/history/historyFilter'
import { formatAppName } from '@/features/history/rowText'
import { getAttribution } from '@/features/history/sessionDetail'
import { getSessionBadge } from '@/features/sessions/sessionBadge'
import {
  useAppsStore,
  useCommands,
  useLocalizer,
} from '@/services/runtimeContext'
import type { MicSession } from '@/types/session'

/** The app, who named it, and the badge. */
export function SessionHeader({ session }: { session: MicSession }): ReactNode {
  const localizer = useLocalizer()
  const { t } = localizer
  const { confirmSessionApp } = useCommands()
  const hasLargeText = useHasLargeText()
  const packageName = getSessionPackage(session)
  const appName = useAppsStore(({ apps }) =>
    formatAppName(localizer, apps, packageName)
  )
  const attribution = getAttribution(session)
  return (
    <>
      <View style={[styles.header, hasLargeText && styles.stackedHeader]}>
        <AppIcon packageName={packageName} size={64} />
        <View accessible style={styles.texts}>
          <ThemedText variant="title" numberOfLines={4}>
            {appName}
          </ThemedText>
          {attribution !== 'namedByUser' && (
            <ThemedText variant="detail">
              {t(`session.attribution.${attribution}`)}
            </ThemedText>
          )}
          <View style={styles.tags}>
            <SessionTag badge={getSessionBadge(session)} />
            {session.endedAt === null && (
              <Tag text={t('session.inProgress')} tone="warning" />
            )}
          </View>
        </View>
      </View>
      {attribution === 'namedByUser' && (
        <Banner
          tone="primary"
          icon="user-pen"
          title={t('history.namedByYou')}
          description={t('session.attribution.unknown')}
          actions={[
            {
              title: t('session.naming.remove'),
              onPress: () => void confirmSessionApp(session.id, null),
            },
          ]}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginBottom: 4,
  },
  stackedHeader: { flexDirection: 'column', alignItems: 'flex-start' },
  texts: { flexShrink: 1, maxWidth: '100%' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
})
