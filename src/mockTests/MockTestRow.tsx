import type { ReactNode } from 'react'

import { joinDetails } from '../text/joinDetails'
import { formatShortDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { ListRow } from '../ui/ListRow'
import type { MockTest } from './mockTest'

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
        percentile !== null && `${percentile} percentile`,
      ])}
      trailing={
        <AppText variant="heading">
          {score}
          <AppText variant="detail" color="textSecondary">{` /${maxScore}`}</AppText>
        </AppText>
      }
      hasChevron
      onPress={onPress}
    />
  )
}
