import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { RADII, SPACING } from '../theme/scales'
import { getTint } from '../theme/themes'
import type { ColorName } from '../theme/themes'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Row } from './Row'
import { Touchable } from './Touchable'
import type { TouchableProps } from './Touchable'

const LABEL_COLORS = {
  glass: 'text',
  tonal: 'accent',
  selected: 'onInverseSurface',
  onHero: 'onHero',
} as const

interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string
  variant?: keyof typeof LABEL_COLORS
  icon?: IconName
  iconColor?: ColorName
  hasChevron?: boolean
  onPress(): void
}

export function Chip({
  label,
  variant = 'glass',
  icon,
  iconColor,
  hasChevron,
  ...touchableProps
}: ChipProps): ReactNode {
  const theme = useTheme()
  const color = LABEL_COLORS[variant]
  const surfaces = {
    glass: { backgroundColor: theme.colors.card, borderColor: theme.colors.cardBorder },
    tonal: { backgroundColor: getTint(theme, 'accent') },
    selected: { backgroundColor: theme.colors.inverseSurface },
    onHero: { backgroundColor: theme.colors.heroFill, borderColor: theme.colors.heroTrack },
  }
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <Row justify="center" style={[styles.chip, surfaces[variant]]}>
        {icon && <Icon name={icon} size={15} color={iconColor ?? color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {hasChevron && <Icon name="chevron-forward" size={14} color={color} />}
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, marginVertical: -SPACING.xs, paddingVertical: SPACING.xs + 2 },
  chip: {
    columnGap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
})
