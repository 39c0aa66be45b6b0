import { useWindowDimensions } from 'react-native'

const LARGE_FONT_SCALE = 1.3

/** Whether the phone's font size calls for a stacked layout. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE
}
