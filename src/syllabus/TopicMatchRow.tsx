import type { ReactNode } from 'react'

import { joinDetails } from '../text/joinDetails'
import { DotLabel } from '../ui/DotLabel'
import { ListRow } from '../ui/ListRow'
import type { TopicMatch } from './searchTopics'
import { getChapter } from './syllabus'

interface TopicMatchRowProps {
  match: TopicMatch
  leadingControl?: ReactNode
  hasChevron?: boolean
  onPress(): void
}

export function TopicMatchRow({
  match: { topic, matchedKeyword },
  ...rowProps
}: TopicMatchRowProps): ReactNode {
  const label = joinDetails([getChapter(topic.chapterId).title, matchedKeyword])
  return (
    <ListRow
      title={topic.title}
      detail={<DotLabel variant="detail" tone={topic.subjectId} label={label} />}
      {...rowProps}
    />
  )
}
