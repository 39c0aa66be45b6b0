import type { Theme as NavigationTheme } from '@react-navigation/native'
import { FONTS, type Theme } from '@/components/theme'

export function toNavigationTheme(theme: Theme): NavigationTheme {
  return {
    dark: theme.isDark,
    colors: {
      primary: theme.primary.accent,
      background: theme.background,
      card: theme.background,
      text: theme.text,
      border: theme.border,
      notification: theme.danger.accent,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    },
  }
}
