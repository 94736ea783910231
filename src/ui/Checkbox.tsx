import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { CheckMark } from './CheckMark'
import type { CheckMarkProps } from './CheckMark'
import { playLightHaptic } from './haptics'
import { Touchable } from './Touchable'

interface CheckboxProps extends CheckMarkProps {
  label: string
  onChange(isChecked: boolean): void
  onLongPress?(): void
}

export function Checkbox({
  label,
  isChecked,
  tone,
  onChange,
  onLongPress,
}: CheckboxProps): ReactNode {
  function toggleChecked(): void {
    playLightHaptic()
    onChange(isChecked !== true)
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggleChecked}
      onLongPress={onLongPress}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} tone={tone} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', alignSelf: 'stretch', marginLeft: -11, marginRight: -7 },
})
