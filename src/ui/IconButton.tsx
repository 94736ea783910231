import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { ColorName } from '../theme/themes'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Touchable } from './Touchable'

interface IconButtonProps {
  icon: IconName
  label: string
  size?: number
  color?: ColorName
  isDisabled?: boolean
  onPress(): void
}

export function IconButton({
  icon,
  label,
  size = 24,
  color,
  isDisabled,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // The negative margin aligns the glyph, not its touch target, with its neighbours.
  button: { alignItems: 'center', margin: -10 },
})
