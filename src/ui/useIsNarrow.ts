import { useWindowDimensions } from 'react-native'

/** True on a small phone or with large text, where content side by side has to stack. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < 350
}
