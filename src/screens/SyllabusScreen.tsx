import { Fragment, useState } from 'react'
import type { ReactNode } from 'react'

import { ChapterRow } from '../progress/ChapterRow'
import { getCompletion } from '../progress/completion'
import { SubjectSummaryCard } from '../progress/SubjectSummaryCard'
import { useAccount, useAccountState } from '../state/hooks'
import { selectProgress } from '../state/selectors'
import {
  CHAPTERS,
  CLASS_OPTIONS,
  listTopics,
  SUBJECT_IDS,
  SUBJECT_NAMES,
  SYLLABUS_EDITION,
} from '../syllabus/syllabus'
import { AppText } from '../ui/AppText'
import { ChipGroup } from '../ui/ChipGroup'
import { IconButton } from '../ui/IconButton'
import { ListCard } from '../ui/ListCard'
import { Row } from '../ui/Row'
import { Screen } from '../ui/Screen'
import { SectionHeader } from '../ui/SectionHeader'
import { SegmentedControl } from '../ui/SegmentedControl'
import { TextButton } from '../ui/TextButton'
import { useIsNarrow } from '../ui/useIsNarrow'
import { FreeTierAd } from './containers/FreeTierAd'
import { SyncBadge } from './containers/SyncBadge'
import type { ScreenProps } from './routes'
import { useRouter } from './useRouter'

const SUBJECT_OPTIONS = SUBJECT_IDS.map((id) => ({ value: id, label: SUBJECT_NAMES[id], tone: id }))
const FILTER_OPTIONS = [{ value: null, label: 'All' }, ...CLASS_OPTIONS]

export function SyllabusScreen({ route }: ScreenProps<'Syllabus'>): ReactNode {
  const { jobs } = useAccount()
  const router = useRouter()
  const isNarrow = useIsNarrow()
  const progressByTopicId = useAccountState(selectProgress)
  const [classFilter, setClassFilter] = useState<number | null>(null)
  const subjectId = route.params?.subjectId ?? 'physics'
  const sections = CLASS_OPTIONS.filter(
    ({ value }) => classFilter === null || value === classFilter,
  ).map(({ value, label }) => ({
    label,
    chapters: CHAPTERS.filter(
      (chapter) => chapter.subjectId === subjectId && chapter.classLevel === value,
    ),
  }))
  const topics = sections.flatMap(({ chapters }) => listTopics(chapters))

  const priorStudyButton = (
    <TextButton
      label={isNarrow ? 'Mark chapters as studied' : 'Already studied…'}
      onPress={() => router.navigate('PriorStudy')}
    />
  )
  const actions = (
    <>
      <SyncBadge />
      <IconButton icon="search-outline" label="Search" onPress={() => router.navigate('Search')} />
    </>
  )
  return (
    <Screen icon="library-outline" title="Syllabus" actions={actions} onRefresh={jobs.sync.runNow}>
      <SegmentedControl
        label="Subject"
        options={SUBJECT_OPTIONS}
        value={subjectId}
        onChange={(id) => router.setParams({ subjectId: id })}
      />
      <SubjectSummaryCard
        subjectId={subjectId}
        completion={getCompletion(progressByTopicId, topics)}
      />
      <Row justify="space-between">
        <ChipGroup
          label="Class"
          options={FILTER_OPTIONS}
          value={classFilter}
          onChange={setClassFilter}
        />
        {!isNarrow && priorStudyButton}
      </Row>
      {sections.map(({ label, chapters }, index) => (
        <Fragment key={subjectId + label}>
          <SectionHeader title={label} action={isNarrow && index === 0 && priorStudyButton} />
          <ListCard>
            {chapters.map((chapter) => (
              <ChapterRow
                key={chapter.id}
                chapter={chapter}
                completedCount={getCompletion(progressByTopicId, chapter.topics).completedCount}
                onOpen={router.openChapter}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <FreeTierAd placement="syllabus" />
      <AppText variant="detail" color="textSecondary" isCentered>
        {SYLLABUS_EDITION} syllabus. Question counts are rough estimates from recent papers, and any
        chapter can be asked.
      </AppText>
    </Screen>
  )
}
