import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/scales'
import { getTint } from '../theme/themes'
import type { ColorName, Theme } from '../theme/themes'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Row } from './Row'
import { Touchable } from './Touchable'

type ButtonVariant = 'primary' | 'tonal' | 'danger' | 'dangerText' | 'onHero'

interface ButtonProps {
  label: string
  accessibilityLabel?: string
  icon?: IconName
  variant?: ButtonVariant
  size?: 'large' | 'small'
  isBusy?: boolean
  isDisabled?: boolean
  onPress?(): void
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  isDisabled = false,
  onPress,
}: ButtonProps): ReactNode {
  const theme = useTheme()
  const { backgroundColor, color } = getVariantColors(theme, variant)
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress?.()}
    >
      <Row justify="center" style={[styles[size], { backgroundColor }]}>
        {isBusy && <ActivityIndicator color={theme.colors[color]} />}
        {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
        <AppText variant={size === 'large' ? 'heading' : 'bodyStrong'} color={color} isCentered>
          {label}
        </AppText>
      </Row>
    </Touchable>
  )
}

function getVariantColors(
  theme: Theme,
  variant: ButtonVariant,
): { backgroundColor: string; color: ColorName } {
  switch (variant) {
    case 'primary':
      return { backgroundColor: theme.colors.accent, color: 'onAccent' }
    case 'tonal':
      return { backgroundColor: getTint(theme, 'accent'), color: 'accent' }
    case 'danger':
      return { backgroundColor: getTint(theme, 'danger'), color: 'danger' }
    case 'dangerText':
      return { backgroundColor: 'transparent', color: 'danger' }
    case 'onHero':
      return { backgroundColor: theme.colors.onHero, color: 'heroEnd' }
  }
}

const styles = StyleSheet.create({
  large: { minHeight: MIN_TOUCH_SIZE + SPACING.xs, padding: SPACING.md, borderRadius: RADII.card },
  small: {
    minHeight: 38,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    columnGap: SPACING.xs,
    borderRadius: RADII.medium,
  },
})
