import type { ReactNode } from 'react'

import { RevisionSheet } from '../../revisions/RevisionSheet'
import { useAccount, useAccountState } from '../../state/hooks'
import { useNote } from '../../state/queryHooks'
import { completeRevisions, resetRevisionCycle } from '../../state/revisionActions'
import { selectIntervals, selectProgress, selectToday } from '../../state/selectors'
import type { Topic } from '../../syllabus/syllabus'
import { useRouter } from '../useRouter'

export function RevisionDetails({ topic, onClose }: { topic: Topic; onClose(): void }): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const today = useAccountState(selectToday)
  const intervals = useAccountState(selectIntervals)
  const progress = useAccountState(selectProgress).get(topic.id)
  const note = useNote(topic.id)
  return (
    <RevisionSheet
      topic={topic}
      progress={progress}
      noteText={note?.text}
      today={today}
      intervals={intervals}
      onComplete={() => completeRevisions(account, [topic])}
      onReset={() => resetRevisionCycle(account, topic)}
      onOpenTopic={() => router.openTopic(topic)}
      onClose={onClose}
    />
  )
}
