import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '../theme/scales'
import { AppText } from '../ui/AppText'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { ProgressRing } from '../ui/ProgressRing'
import type { Adherence } from './adherence'

export function AdherenceCard({ adherence }: { adherence: Adherence }): ReactNode {
  const { onTimeCount, dueCount } = adherence
  const hasData = dueCount > 0
  return (
    <ListCard>
      <ListRow
        leading={
          hasData ? (
            <ProgressRing label="On time" ratio={onTimeCount / dueCount} size={56} />
          ) : (
            <IconTile icon="repeat" />
          )
        }
        title="Revisions on time"
        detail={
          hasData
            ? `${onTimeCount} of ${dueCount} in this period`
            : 'No revisions were due in this period'
        }
      />
      {onTimeCount < dueCount && (
        <AppText variant="detail" color="textSecondary" style={styles.footnote}>
          A snoozed or moved revision counts as late, and is due again on its new date.
        </AppText>
      )}
    </ListCard>
  )
}

const styles = StyleSheet.create({
  footnote: { paddingVertical: SPACING.md },
})
