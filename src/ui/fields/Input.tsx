import { useState } from 'react'
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, TextInput } from 'react-native'

import { SPACING, TEXT_STYLES } from '../../theme/scales'
import { useTheme } from '../../theme/useTheme'
import { useInputBoxStyle } from './useInputBoxStyle'

export interface InputProps extends Omit<ComponentProps<typeof TextInput>, 'onFocus' | 'onBlur'> {
  hasError?: boolean
}

export function Input({ hasError = false, style, ...props }: InputProps): ReactNode {
  const { colors, colorScheme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const boxStyle = useInputBoxStyle(isFocused, hasError)
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        boxStyle,
        styles.input,
        props.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  input: { fontFamily: TEXT_STYLES.paragraph.fontFamily, fontSize: TEXT_STYLES.paragraph.fontSize },
  multiline: { paddingVertical: SPACING.md },
})
