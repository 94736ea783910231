import { useState } from 'react'
import type { ReactNode } from 'react'

import { listRemainingTopics, listRevisableTopics } from '../../progress/topicProgress'
import { useAccount, useAccountState } from '../../state/hooks'
import { completeRevisions } from '../../state/revisionActions'
import { selectProgress, selectToday } from '../../state/selectors'
import { completeTopics, recordPriorStudy } from '../../state/topicActions'
import type { Chapter } from '../../syllabus/syllabus'
import { formatCount } from '../../text/formatNumber'
import { IconButton } from '../../ui/IconButton'
import { MenuSheet } from '../../ui/sheets/MenuSheet'
import type { MenuItem } from '../../ui/sheets/MenuSheet'

export function ChapterMenu({ chapter: { title, topics } }: { chapter: Chapter }): ReactNode {
  const account = useAccount()
  const today = useAccountState(selectToday)
  const progressByTopicId = useAccountState(selectProgress)
  const [isOpen, setIsOpen] = useState(false)
  const remainingCount = listRemainingTopics(progressByTopicId, topics).length
  const revisableCount = listRevisableTopics(progressByTopicId, topics, today).length

  const items: MenuItem[] = []
  if (remainingCount > 0) {
    items.push(
      {
        icon: 'checkmark',
        label: 'Tick the whole chapter',
        detail: `Schedules revisions for ${formatCount(remainingCount, 'topic')}`,
        onSelect: () => completeTopics(account, topics),
      },
      {
        icon: 'checkmark-done',
        label: 'I studied this earlier',
        detail: 'It comes back a little each day, within your limit',
        onSelect: () => recordPriorStudy(account, topics),
      },
    )
  }
  if (revisableCount > 0) {
    items.push({
      icon: 'repeat',
      label: 'I revised the whole chapter',
      detail: `Counts as the next revision of ${formatCount(revisableCount, 'topic')}`,
      onSelect: () => completeRevisions(account, topics),
    })
  }

  return (
    <>
      {items.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          label="Chapter actions"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  )
}
