import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '../theme/scales'
import type { ColorName } from '../theme/themes'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

interface TextButtonProps {
  label: string
  accessibilityLabel?: string
  color?: ColorName
  isUnderlined?: boolean
  onPress(): void
}

export function TextButton({
  label,
  accessibilityLabel = label,
  color = 'accent',
  isUnderlined,
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <AppText
        variant="labelStrong"
        color={color}
        isCentered
        style={isUnderlined && styles.underlined}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
  // The touch target extends past the text without taking more room.
  button: {
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
    marginHorizontal: -6,
    paddingHorizontal: 6,
  },
})
