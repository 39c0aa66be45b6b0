import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useLocalizer } from '@/services/runtimeContext'
import { Icon } from './Icon'
import { RADIUS, useTheme } from './theme'
import { ThemedText } from './ThemedText'
import { Touchable } from './Touchable'
import { useAreAppNamesReported } from './useAreAppNamesReported'

/** Says what the missing app names mean here and links to Exact app names. Renders nothing when names are reported. */
export function AppNamesNotice({ text }: { text: string }): ReactNode {
  const { t } = useLocalizer()
  const { accent } = useTheme().primary
  const navigation = useNavigation()
  if (useAreAppNamesReported()) return null
  return (
    <Touchable
      onPress={() => navigation.navigate('ExactAppNames')}
      style={styles.notice}
    >
      <Icon name="info" size={16} />
      <ThemedText variant="detail" style={styles.text}>
        {text}{' '}
        <ThemedText variant="detailLabel" color={accent}>
          {t('common.getExactAppNames')}
        </ThemedText>
      </ThemedText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 4,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1 },
})
