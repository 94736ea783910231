import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import type { DateTimePickerProps } from '../services/dateTimePicker'
import { useTheme } from '../theme/useTheme'

/** Opens the dialog once per mount. The library's component resets the selection on re-render. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const { colors } = useTheme()

  const handleResult = useEffectEvent((selectedValue: Date | null) => {
    if (selectedValue) onChange(selectedValue)
    onClose()
  })

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: false,
      positiveButton: { textColor: colors.accent },
      negativeButton: { textColor: colors.accent },
      onValueChange: (_event, selectedValue) => handleResult(selectedValue),
      onDismiss: () => handleResult(null),
      onError: () => handleResult(null),
    })
  })

  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode])

  return null
}
