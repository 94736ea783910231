import type { ReactNode } from 'react'

import { CheckMark } from './CheckMark'
import type { CheckMarkProps } from './CheckMark'
import { ListRow } from './ListRow'

interface CheckboxRowProps extends CheckMarkProps {
  label: string
  detail?: string
  onChange(isChecked: boolean): void
}

/** The whole row is the checkbox. */
export function CheckboxRow({
  label,
  detail,
  isChecked,
  tone,
  onChange,
}: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={isChecked}
      leading={<CheckMark isChecked={isChecked} tone={tone} />}
      title={label}
      detail={detail}
      onPress={() => onChange(isChecked !== true)}
    />
  )
}
