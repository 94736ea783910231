import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '../theme/scales'
import { Chip } from './Chip'
import { Row } from './Row'
import type { SelectionProps } from './selection'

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
  return (
    <Row role="radiogroup" aria-label={label} justify="center" canWrap style={styles.group}>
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
  group: { flexShrink: 1, columnGap: SPACING.xs, rowGap: SPACING.sm },
})
