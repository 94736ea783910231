import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { joinDetails } from '../text/joinDetails'
import { formatShortDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { ListRow } from '../ui/ListRow'
import { Row } from '../ui/Row'
import type { MockTest } from './mockTest'
import { formatPercentile } from './scoreText'

interface MockTestRowProps {
  test: MockTest
  today: LocalDate
  onPress(): void
}

export function MockTestRow({ test, today, onPress }: MockTestRowProps): ReactNode {
  const { name, takenOn, percentile, score, maxScore } = test
  return (
    <ListRow
      title={name}
      detail={joinDetails([
        formatShortDate(takenOn, today),
        percentile !== null && `${formatPercentile(percentile)} percentile`,
      ])}
      value={
        <Row gap="xs" style={styles.score}>
          <AppText variant="heading">{score}</AppText>
          <AppText variant="detail" color="textSecondary">
            /{maxScore}
          </AppText>
        </Row>
      }
      hasChevron
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  score: { alignItems: 'baseline' },
})
