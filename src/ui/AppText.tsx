import type { ReactNode } from 'react'
import { StyleSheet, Text } from 'react-native'
import type { TextProps } from 'react-native'

import { TEXT_STYLES } from '../theme/scales'
import type { TextVariant } from '../theme/scales'
import type { ColorName } from '../theme/themes'
import { useTheme } from '../theme/useTheme'

// Small text may double in size. Large text is already legible, so it stops growing at this size.
const MAX_SCALED_FONT_SIZE = 34

interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme()
  const textStyle = TEXT_STYLES[variant]
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / textStyle.fontSize)}
      style={[
        styles.text,
        textStyle,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
})
