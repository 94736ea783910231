import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { HeroCard } from '../ui/HeroCard'
import { Row } from '../ui/Row'
import type { DailyPlan } from './dailyPlan'

export function BacklogCard({ plan, onOpen }: { plan: DailyPlan; onOpen(): void }): ReactNode {
  const dueCount = plan.dueRevisions.length
  const isMostlyOverdue = plan.overdueCount > dueCount / 2
  return (
    <HeroCard>
      <AppText role="heading" variant="figure" color="onHero">
        {isMostlyOverdue ? 'Welcome back' : 'A full day'}
      </AppText>
      <Row gap="md" canWrap>
        <AppText color="onHero" style={styles.message}>
          {dueCount === 1
            ? '1 revision is past your daily limit. It can wait.'
            : `${dueCount} revisions are waiting. You need not do them all today.`}
        </AppText>
        <Button variant="onHero" size="small" label="Catch up" onPress={onOpen} />
      </Row>
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, flexBasis: 160 },
})
