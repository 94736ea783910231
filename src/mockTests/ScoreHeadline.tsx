import type { ReactNode } from 'react'

import { Figure } from '../ui/Figure'
import { Pill } from '../ui/Pill'
import { Row } from '../ui/Row'
import { getScoreChange } from './mockTest'
import type { MockTest, ScoreChange } from './mockTest'

interface ScoreHeadlineProps {
  label: string
  test: MockTest
  previousTest: MockTest | undefined
}

export function ScoreHeadline({ label, test, previousTest }: ScoreHeadlineProps): ReactNode {
  return (
    <Row justify="space-between" canWrap>
      <Figure label={label} value={String(test.score)} unit={`of ${test.maxScore}`} />
      {previousTest && renderChange(getScoreChange(previousTest, test))}
    </Row>
  )
}

function renderChange(change: ScoreChange | null): ReactNode {
  if (!change) return <Pill label="Same as last time" />
  if (change.isImprovement) return <Pill icon="arrow-up" label={`Up ${change.description}`} />
  return <Pill icon="arrow-down" tone="warning" label={`Down ${change.description}`} />
}
