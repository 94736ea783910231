import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SectionHeader } from './SectionHeader'

/** A card's first line, level with the label that starts a card without an action. */
export function CardHeader({ title, action }: { title: string; action: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <SectionHeader title={title} action={action} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { marginTop: -6 },
})
