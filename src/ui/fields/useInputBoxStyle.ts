import type { TextStyle, ViewStyle } from 'react-native'

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/scales'
import { useTheme } from '../../theme/useTheme'

/** The box that text inputs and picker buttons share. */
export function useInputBoxStyle(isActive: boolean, hasError: boolean): ViewStyle & TextStyle {
  const { colors } = useTheme()
  const baseColor = isActive ? colors.accent : colors.inputBorder
  const borderColor = hasError ? colors.danger : baseColor
  return {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    borderRadius: RADII.medium,
    borderWidth: 1,
    borderColor,
    outlineStyle: 'solid',
    outlineColor: borderColor,
    outlineWidth: isActive || hasError ? 1 : 0,
  }
}
