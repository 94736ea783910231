import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../AppText'
import { FieldError } from './FieldError'

interface FieldLayoutProps {
  label: string
  error?: string
  children: ReactNode
}

/** A control with its label above and its error below. The control carries the spoken label. */
export function Field({ label, error, children }: FieldLayoutProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
})
