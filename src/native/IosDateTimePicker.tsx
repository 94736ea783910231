import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { DateTimePickerProps } from '../services/dateTimePicker'
import { useTheme } from '../theme/useTheme'

/** Stays open after a change, because each turn of a wheel reports one. Its field closes it. */
export function IosDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme()
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale="en-IN"
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accentColor={colors.accent}
      themeVariant={colorScheme}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
      style={styles.picker}
    />
  )
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
})
