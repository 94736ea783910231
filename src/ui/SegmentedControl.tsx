import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADII, SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import type { SelectionProps } from './selection'
import { Touchable } from './Touchable'
import { useIsNarrow } from './useIsNarrow'

const MIN_EQUAL_SEGMENT_WIDTH = 96

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const { colors } = useTheme()
  const isNarrow = useIsNarrow(options.length * MIN_EQUAL_SEGMENT_WIDTH)
  const surface = { backgroundColor: colors.card, borderColor: colors.cardBorder }
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value
        const selectedSurface = { backgroundColor: colors[option.tone ?? 'accent'] }
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isNarrow && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected ? selectedSurface : surface]}>
              <AppText
                variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
                color={isSelected ? 'onAccent' : 'text'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -2 },
  equalWidth: { flexBasis: 0 },
  target: { flexGrow: 1, paddingVertical: 3 },
  segment: {
    paddingVertical: 10,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
})
