import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLocalizer } from '@/services/runtimeContext'
import { IconButton } from './IconButton'
import { ScreenBody, type ScreenBodyProps } from './ScreenBody'
import { SCREEN_MARGIN, useTheme } from './theme'
import { ThemedText } from './ThemedText'

function DetailHeader({ title }: { title: string }): ReactNode {
  const { t } = useLocalizer()
  const theme = useTheme()
  const navigation = useNavigation()
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        color={theme.text}
        onPress={() => navigation.goBack()}
      />
      <ThemedText role="heading" variant="headline" style={styles.title}>
        {title}
      </ThemedText>
    </View>
  )
}

/** A stack screen with a back button. */
export function DetailScreen({
  title,
  ...bodyProps
}: ScreenBodyProps & { title: string }): ReactNode {
  return (
    <>
      <DetailHeader title={title} />
      <ScreenBody {...bodyProps} />
    </>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 56,
    paddingLeft: 4,
    paddingRight: SCREEN_MARGIN,
  },
  title: { flex: 1 },
})
