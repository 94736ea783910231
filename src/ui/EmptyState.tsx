import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../theme/scales'
import { AppText } from './AppText'
import { GlassCard } from './GlassCard'
import { Illustration } from './Illustration'
import type { IllustrationName } from './Illustration'

export interface EmptyStateProps {
  illustration: IllustrationName
  title: string
  message: string
  action?: ReactNode
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <GlassCard style={styles.card}>
      <Illustration name={illustration} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </GlassCard>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  action: { minWidth: 200, maxWidth: '100%', gap: SPACING.md, marginTop: SPACING.xs },
  message: { maxWidth: 280, marginTop: -SPACING.xs },
})
