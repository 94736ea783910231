import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../theme/scales'
import { AppText } from '../AppText'
import { Row } from '../Row'
import { FieldError } from './FieldError'

interface FieldLayoutProps {
  label: string
  action?: ReactNode
  error?: string
  children: ReactNode
}

/** A control with its label above and its error below. The control carries the spoken label. */
export function Field({ label, action, error, children }: FieldLayoutProps): ReactNode {
  return (
    <View style={styles.field}>
      <Row justify="space-between" canWrap>
        <AppText aria-hidden variant="label" color="textSecondary">
          {label}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </Row>
      {children}
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  // The field keeps its height when the action appears or goes.
  action: { marginVertical: -SPACING.xs },
})
