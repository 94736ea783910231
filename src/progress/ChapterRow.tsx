import { memo } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { describeQuestionFrequency } from '../syllabus/questionFrequency'
import { SUBJECT_ICONS } from '../syllabus/subjectIcons'
import type { Chapter } from '../syllabus/syllabus'
import { SPACING } from '../theme/scales'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { IconTile } from '../ui/IconTile'
import { ProgressBar } from '../ui/ProgressBar'
import { Row } from '../ui/Row'
import { Touchable } from '../ui/Touchable'
import { useIsLargeText } from '../ui/useIsNarrow'

interface ChapterRowProps {
  chapter: Chapter
  completedCount: number
  onOpen(chapter: Chapter): void
}

export const ChapterRow = memo(function ChapterRow({
  chapter,
  completedCount,
  onOpen,
}: ChapterRowProps): ReactNode {
  const { title, subjectId, ncertChapterNumber, topics } = chapter
  const hasInlineNumber = useIsLargeText() && ncertChapterNumber !== null
  const unnumberedIcon = ncertChapterNumber === null ? SUBJECT_ICONS[subjectId] : undefined
  const icon = completedCount === topics.length ? 'checkmark' : unnumberedIcon
  return (
    <Touchable
      aria-label={`${title}, ${completedCount} of ${topics.length} topics`}
      accessibilityHint={describeQuestionFrequency(chapter)}
      onPress={() => onOpen(chapter)}
      style={styles.row}
    >
      <IconTile icon={icon} text={String(ncertChapterNumber)} tone={subjectId} />
      <View style={styles.content}>
        <AppText variant="rowTitle">
          {hasInlineNumber ? `${ncertChapterNumber}. ${title}` : title}
        </AppText>
        <ProgressBar ratio={completedCount / topics.length} tone={subjectId} />
        <Row justify="space-between" canWrap>
          <AppText variant="detail" color="textSecondary">
            {describeQuestionFrequency(chapter)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {completedCount}/{topics.length}
          </AppText>
        </Row>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  content: { flex: 1, gap: 6 },
})
