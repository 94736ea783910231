import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '../../theme/scales'
import { AppText } from '../AppText'
import { Icon } from '../Icon'
import type { IconName } from '../Icon'
import { IconButton } from '../IconButton'
import { Row } from '../Row'
import { Touchable } from '../Touchable'
import { useInputBoxStyle } from './useInputBoxStyle'

interface SelectBoxProps {
  label: string
  icon: IconName
  valueText: string | null
  placeholder?: string
  isOpen: boolean
  hasError?: boolean
  onPress(): void
  onClear?(): void
}

/** Looks like an input, and opens a picker. */
export function SelectBox({
  label,
  icon,
  valueText,
  placeholder,
  isOpen,
  hasError = false,
  onPress,
  onClear,
}: SelectBoxProps): ReactNode {
  const boxStyle = useInputBoxStyle(isOpen, hasError)
  return (
    <Row gap="md" style={boxStyle}>
      <Touchable
        aria-label={`${label}, ${valueText ?? placeholder}`}
        aria-expanded={isOpen}
        onPress={onPress}
        style={styles.button}
      >
        <Row>
          <Icon name={icon} size={18} color="textSecondary" />
          <AppText variant="paragraph" color={valueText ? 'text' : 'placeholder'}>
            {valueText ?? placeholder}
          </AppText>
        </Row>
      </Touchable>
      {valueText && onClear && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={`Clear ${label}`}
          onPress={onClear}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingVertical: SPACING.xs },
})
