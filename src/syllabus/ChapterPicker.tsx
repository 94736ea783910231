import { difference, union } from 'es-toolkit'
import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatCount } from '../text/formatNumber'
import { Checkbox } from '../ui/Checkbox'
import { CheckboxRow } from '../ui/CheckboxRow'
import { DividedList } from '../ui/DividedList'
import { Icon } from '../ui/Icon'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { SegmentedControl } from '../ui/SegmentedControl'
import { useIsLargeText } from '../ui/useIsNarrow'
import { CHAPTERS, CLASS_OPTIONS, findChapters, SUBJECT_IDS, SUBJECT_NAMES } from './syllabus'
import type { Chapter, SubjectId } from './syllabus'

interface ChapterPickerProps {
  selectedIds: string[]
  getChapterDetail?(chapter: Chapter): string | undefined
  onChange(selectedIds: string[]): void
}

interface Selection {
  isChecked: boolean | 'mixed'
  onChange(isChecked: boolean): void
}

/** Selects single chapters, a subject or a whole class. */
export function ChapterPicker({
  selectedIds,
  getChapterDetail,
  onChange,
}: ChapterPickerProps): ReactNode {
  const isLargeText = useIsLargeText()
  const [classLevel, setClassLevel] = useState<number>(
    findChapters(selectedIds)[0]?.classLevel ?? 11,
  )
  const [expandedSubjectId, setExpandedSubjectId] = useState<SubjectId | null>(null)
  const classChapters = CHAPTERS.filter((chapter) => chapter.classLevel === classLevel)

  function countSelected(chapters: Chapter[]): number {
    return chapters.filter(({ id }) => selectedIds.includes(id)).length
  }

  function getSelection(chapters: Chapter[]): Selection {
    const ids = chapters.map(({ id }) => id)
    const selectedCount = countSelected(chapters)
    const isPartial = selectedCount > 0 && selectedCount < ids.length
    return {
      isChecked: isPartial ? 'mixed' : selectedCount > 0,
      onChange: (isChecked) =>
        onChange(isChecked ? union(selectedIds, ids) : difference(selectedIds, ids)),
    }
  }

  function renderSubject(subjectId: SubjectId): ReactNode {
    const chapters = classChapters.filter((chapter) => chapter.subjectId === subjectId)
    const isExpanded = subjectId === expandedSubjectId
    return (
      <DividedList key={subjectId}>
        <ListRow
          title={SUBJECT_NAMES[subjectId]}
          detail={`${countSelected(chapters)} of ${formatCount(chapters.length, 'chapter')}`}
          leadingControl={
            <Checkbox
              label={`All of ${SUBJECT_NAMES[subjectId]}`}
              tone={subjectId}
              {...getSelection(chapters)}
            />
          }
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          }
          isEmphasized={isExpanded}
          aria-expanded={isExpanded}
          onPress={() => setExpandedSubjectId(isExpanded ? null : subjectId)}
        />
        {isExpanded && (
          <View style={!isLargeText && styles.indent}>
            <DividedList>
              {chapters.map((chapter) => (
                <CheckboxRow
                  key={chapter.id}
                  label={chapter.title}
                  detail={getChapterDetail?.(chapter)}
                  tone={subjectId}
                  {...getSelection([chapter])}
                />
              ))}
            </DividedList>
          </View>
        )}
      </DividedList>
    )
  }

  return (
    <>
      <SegmentedControl
        label="Class"
        options={CLASS_OPTIONS}
        value={classLevel}
        onChange={setClassLevel}
      />
      <ListCard>
        <CheckboxRow
          label={`All of Class ${classLevel}`}
          detail="Every subject"
          {...getSelection(classChapters)}
        />
      </ListCard>
      <ListCard>{SUBJECT_IDS.map(renderSubject)}</ListCard>
    </>
  )
}

const styles = StyleSheet.create({
  indent: { paddingLeft: 36 },
})
