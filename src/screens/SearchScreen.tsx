import { useState } from 'react'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'

import { isCompleted } from '../progress/topicProgress'
import { useAccount, useAccountState } from '../state/hooks'
import { selectProgress } from '../state/selectors'
import { setTopicCompleted } from '../state/topicActions'
import { searchTopics } from '../syllabus/searchTopics'
import { TOPICS } from '../syllabus/syllabus'
import type { Topic } from '../syllabus/syllabus'
import { TopicMatchRow } from '../syllabus/TopicMatchRow'
import { TopicSearchInput } from '../syllabus/TopicSearchInput'
import { formatCount } from '../text/formatNumber'
import { Button } from '../ui/Button'
import { Checkbox } from '../ui/Checkbox'
import { EmptyState } from '../ui/EmptyState'
import { ListCard } from '../ui/ListCard'
import { ListScreen } from '../ui/ListScreen'
import { SectionHeader } from '../ui/SectionHeader'
import { useRouter } from './useRouter'

export function SearchScreen(): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const progressByTopicId = useAccountState(selectProgress)
  const [query, setQuery] = useState('')
  const matches = searchTopics(query)
  const hasQuery = query.trim() !== ''

  function toggleTopic(topic: Topic, isChecked: boolean): void {
    // The keyboard would cover the snackbar and its Undo.
    Keyboard.dismiss()
    void setTopicCompleted(account, topic, isChecked)
  }

  return (
    <ListScreen
      title="Search"
      onBack={router.goBack}
      items={matches}
      getKey={({ topic }) => topic.id}
      renderItem={(match) => (
        <ListCard>
          <TopicMatchRow
            match={match}
            leadingControl={
              <Checkbox
                label={match.topic.title}
                tone={match.topic.subjectId}
                isChecked={isCompleted(progressByTopicId.get(match.topic.id))}
                onChange={(isChecked) => toggleTopic(match.topic, isChecked)}
              />
            }
            hasChevron
            onPress={() => router.openTopic(match.topic)}
          />
        </ListCard>
      )}
    >
      <TopicSearchInput query={query} onChange={setQuery} />
      {matches.length > 0 && <SectionHeader title={formatCount(matches.length, 'topic')} />}
      {!hasQuery && (
        <EmptyState
          illustration="search"
          title={`Search all ${TOPICS.length} topics`}
          message="Try a name or a keyword, like Krebs cycle, SN1 or Lenz’s law."
        />
      )}
      {hasQuery && matches.length === 0 && (
        <EmptyState
          illustration="search"
          title="No topic matches"
          message="Check the spelling, or try a shorter word."
          action={<Button variant="tonal" label="Clear search" onPress={() => setQuery('')} />}
        />
      )}
    </ListScreen>
  )
}
