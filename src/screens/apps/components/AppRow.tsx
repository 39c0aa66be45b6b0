import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppIcon } from '@/components/AppIcon'
import { PermissionTag } from '@/components/PermissionTag'
import { Tag } from '@/components/Tag'
import { GAP, RADIUS } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useAreAppNamesReported } from '@/components/useAreAppNamesReported'
import { useHasLargeText } from '@/components/useHasLargeText'
import { useLocalizer } from '@/services/runtimeContext'
import type { AppEntry } from '@/types/app'
import { TrustStar } from './TrustStar'

/** Below this window width a column of tags would leave too little room for the label. */
const MIN_TAG_COLUMN_WIDTH = 360

interface AppRowProps {
  app: AppEntry
  nowMs: number
  onTrustChange: (packageName: string, isTrusted: boolean) => void
}

function LastSessionLine({
  app,
  nowMs,
}: Pick<AppRowProps, 'app' | 'nowMs'>): ReactNode {
  const { t, formatDayAndTime } = useLocalizer()
  const areAppNamesReported = useAreAppNamesReported()
  // Without reported names, a missing time says nothing about the app.
  if (app.lastSeenAt === null && !areAppNamesReported) return null
  return (
    <ThemedText variant="detail">
      {app.lastSeenAt === null
        ? t('apps.noSession')
        : t('apps.lastSession', {
            time: formatDayAndTime(app.lastSeenAt, nowMs),
          })}
    </ThemedText>
  )
}

export const AppRow = memo(function AppRow({
  app,
  nowMs,
  onTrustChange,
}: AppRowProps): ReactNode {
  const { t } = useLocalizer()
  const navigation = useNavigation()
  const hasLargeText = useHasLargeText()
  const { width } = useWindowDimensions()
  const hasTagColumn = !hasLargeText && width >= MIN_TAG_COLUMN_WIDTH
  const { packageName } = app
  const tags = (
    <View style={hasTagColumn ? styles.tagColumn : styles.tagLine}>
      <PermissionTag isGranted={app.micGranted} />
      {app.isNew && <Tag text={t('apps.new')} tone="primary" />}
    </View>
  )

  function openDetails(): void {
    Keyboard.dismiss()
    navigation.navigate('AppDetail', { packageName })
  }

  return (
    <View style={styles.row}>
      <Touchable onPress={openDetails} style={styles.details}>
        <AppIcon packageName={packageName} size={44} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <ThemedText variant="label" numberOfLines={2} style={styles.label}>
              {app.label}
            </ThemedText>
            {!hasTagColumn && tags}
          </View>
          <ThemedText variant="detail" numberOfLines={1} ellipsizeMode="middle">
            {packageName}
          </ThemedText>
          <LastSessionLine app={app} nowMs={nowMs} />
        </View>
        {hasTagColumn && tags}
      </Touchable>
      <TrustStar
        appLabel={app.label}
        isTrusted={app.trusted}
        onChange={(isTrusted) => onTrustChange(packageName, isTrusted)}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    paddingRight: 4,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: 8,
    paddingRight: 4,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
  label: { maxWidth: '100%' },
  tagColumn: { alignItems: 'flex-end', gap: 4 },
  tagLine: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%' },
})
