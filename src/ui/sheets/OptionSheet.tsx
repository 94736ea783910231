import type { ReactNode } from 'react'

import { AppText } from '../AppText'
import { DividedList } from '../DividedList'
import { Icon } from '../Icon'
import { ListRow } from '../ListRow'
import type { SelectionProps } from '../selection'
import { Sheet } from './Sheet'
import { useSheet } from './useSheet'

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  message: string
  onClose(): void
}

export function OptionSheet<Value>({
  label,
  message,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const sheet = useSheet(onClose)

  function selectValue(selectedValue: Value): void {
    sheet.close()
    onChange(selectedValue)
  }

  return (
    <Sheet title={label} controller={sheet}>
      <AppText color="textSecondary">{message}</AppText>
      <DividedList>
        {options.map((option) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={
              option.value === value ? (
                <Icon name="checkmark-circle" size={24} color="accent" />
              ) : (
                <Icon name="ellipse-outline" size={24} color="inputBorder" />
              )
            }
            onPress={() => selectValue(option.value)}
          />
        ))}
      </DividedList>
    </Sheet>
  )
}
