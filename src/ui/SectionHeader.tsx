import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from './AppText'
import { Row } from './Row'

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <Row justify="space-between" canWrap style={styles.header}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      {action}
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 24, marginTop: 2, marginBottom: -2 },
})
