import type { ReactNode } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { useLocalizer } from '@/services/runtimeContext'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { FONTS, MIN_TARGET_SIZE, useTheme } from './theme'

interface SearchFieldProps {
  query: string
  onChange: (query: string) => void
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const { t } = useLocalizer()
  const theme = useTheme()
  return (
    <View style={[styles.field, { backgroundColor: theme.card }]}>
      <Icon name="search" />
      <TextInput
        value={query}
        onChangeText={onChange}
        aria-label={t('common.searchApps')}
        placeholder={t('common.searchApps')}
        placeholderTextColor={theme.textMuted}
        cursorColor={theme.primary.accent}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.input, { color: theme.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="x"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: 12,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
})
