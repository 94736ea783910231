import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '../theme/scales'
import { Chip } from './Chip'
import { Row } from './Row'
import type { SelectionProps } from './selection'
import { useIsNarrow, WIDE_LAYOUT_MIN_WIDTH } from './useIsNarrow'

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  variant?: 'glass' | 'tonal'
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  variant,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const isNarrow = useIsNarrow(WIDE_LAYOUT_MIN_WIDTH)
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={isNarrow ? 'xs' : 'sm'}
      justify="center"
      canWrap
      style={styles.group}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          variant={option.value === value ? 'selected' : variant}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, rowGap: SPACING.sm },
})
