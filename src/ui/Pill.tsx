import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { RADII, SPACING } from '../theme/scales'
import { getTint } from '../theme/themes'
import type { Tone } from '../theme/themes'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Row } from './Row'

interface PillProps {
  label: string
  icon?: IconName
  tone?: Tone
}

/** A status or keyword. It cannot be pressed; `Chip` can. */
export function Pill({ label, icon, tone = 'accent' }: PillProps): ReactNode {
  const backgroundColor = getTint(useTheme(), tone)
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="labelStrong" color={tone}>
        {label}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.medium,
  },
})
