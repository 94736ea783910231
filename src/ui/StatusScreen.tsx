import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { SPACING } from '../theme/scales'
import { EmptyState } from './EmptyState'
import type { EmptyStateProps } from './EmptyState'
import { ScreenFrame } from './ScreenFrame'
import { useAnnouncement } from './useAnnouncement'

/** A loading or error state that fills the screen. */
export function StatusScreen(props: EmptyStateProps): ReactNode {
  useAnnouncement(props.title)
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.edge, paddingBottom: 96 },
})
