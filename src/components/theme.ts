import { useColorScheme } from 'react-native'

/** `accent` is readable on `surface`, on the card and on the background. */
interface ToneColors {
  accent: string
  surface: string
}

export type Tone = 'primary' | 'success' | 'danger' | 'warning' | 'neutral'

export interface Theme extends Record<Tone, ToneColors> {
  isDark: boolean
  background: string
  card: string
  border: string
  text: string
  textMuted: string
  /** Text and icons on an `accent` fill. */
  onAccent: string
  /** The outline or track of a control; 3:1 against the card. */
  control: string
  scrim: string
  ripple: string
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  background: '#FFFFFF',
  card: '#F5F7FB',
  border: '#E1E5EE',
  text: '#121729',
  textMuted: '#566078',
  onAccent: '#FFFFFF',
  control: '#838CA3',
  scrim: 'rgba(13, 17, 32, 0.5)',
  ripple: 'rgba(18, 23, 41, 0.12)',
  primary: { accent: '#3647D1', surface: '#E4E8FF' },
  success: { accent: '#0B7358', surface: '#DCF5EB' },
  danger: { accent: '#BF1F33', surface: '#FFE3E4' },
  warning: { accent: '#8F4B00', surface: '#FFEFD6' },
  neutral: { accent: '#566078', surface: '#E9ECF3' },
}

export const DARK_THEME: Theme = {
  isDark: true,
  background: '#0D1120',
  card: '#171C2F',
  border: '#2A3148',
  text: '#EFF2FA',
  textMuted: '#A2ABC3',
  onAccent: '#0D1120',
  control: '#66708C',
  scrim: 'rgba(0, 0, 0, 0.65)',
  ripple: 'rgba(239, 242, 250, 0.16)',
  primary: { accent: '#9FACFF', surface: '#232B57' },
  success: { accent: '#5FD9AF', surface: '#11332C' },
  danger: { accent: '#FF929B', surface: '#421B26' },
  warning: { accent: '#FFC069', surface: '#3A2A12' },
  neutral: { accent: '#A2ABC3', surface: '#232940' },
}

/** Each name is a file in the Android assets. A `fontWeight` would select the system font instead. */
export const FONTS = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const

export const RADIUS = { tag: 6, button: 10, card: 16, sheet: 24 } as const
export const SCREEN_MARGIN = 16
export const GAP = 12
export const MIN_TARGET_SIZE = 48

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
}
