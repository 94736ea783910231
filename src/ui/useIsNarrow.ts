import { useWindowDimensions } from 'react-native'

export const WIDE_LAYOUT_MIN_WIDTH = 384
export const DEFAULT_MIN_WIDTH = 350
/** Only large text brings a phone below this width. */
export const LARGE_TEXT_WIDTH = 280

/** True when the window, divided by the text scale, is too narrow for content side by side. */
export function useIsNarrow(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < minWidth
}

export function useIsLargeText(): boolean {
  return useIsNarrow(LARGE_TEXT_WIDTH)
}
