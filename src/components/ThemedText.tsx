import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { FONTS, useTheme } from './theme'

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof variants
  /** Defaults to the muted colour for `detail` and `caption`, otherwise to the text colour. */
  color?: string
  isMuted?: boolean
  isCentered?: boolean
  /** Equal-width digits, for times and counters. */
  isTabular?: boolean
}

export function ThemedText({
  variant = 'body',
  color,
  isMuted = variant === 'detail' || variant === 'caption',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  const theme = useTheme()
  return (
    <Text
      {...textProps}
      style={[
        variants[variant],
        { color: color ?? (isMuted ? theme.textMuted : theme.text) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}

const variants = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  headline: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  action: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  paragraph: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  detailLabel: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
})

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})
