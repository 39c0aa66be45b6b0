import { useWindowDimensions } from 'react-native'

const MIN_TALL_WINDOW_HEIGHT = 760

/** Whether a large emblem leaves enough room for the content below it. */
export function useIsTallWindow(): boolean {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT
}
