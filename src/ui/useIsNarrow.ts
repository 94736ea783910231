import { useWindowDimensions } from 'react-native'

/** Only large text brings a phone below this width. */
export const LARGE_TEXT_WIDTH = 280

/** True when the window, divided by the text scale, is too narrow for content side by side. */
export function useIsNarrow(minWidth = 350): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < minWidth
}
