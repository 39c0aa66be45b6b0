import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static'
import type { ReactNode } from 'react'
import { useTheme } from './theme'

export type IconName = LucideIconName

interface IconProps {
  name: IconName
  size?: number
  color?: string
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const theme = useTheme()
  return (
    <Lucide
      name={name}
      size={size}
      color={color ?? theme.textMuted}
      aria-hidden
    />
  )
}
