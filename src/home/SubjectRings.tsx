import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { getCompletion } from '../progress/completion'
import type { ProgressByTopicId } from '../progress/topicProgress'
import { SUBJECT_NAMES, TOPICS_BY_SUBJECT_ID } from '../syllabus/syllabus'
import type { SubjectId } from '../syllabus/syllabus'
import { formatPercent } from '../text/formatNumber'
import { AppText } from '../ui/AppText'
import { GlassCard } from '../ui/GlassCard'
import { ProgressRing } from '../ui/ProgressRing'
import { Touchable } from '../ui/Touchable'
import { useIsNarrow, WIDE_LAYOUT_MIN_WIDTH } from '../ui/useIsNarrow'

const { physics, chemistry, botany, zoology } = TOPICS_BY_SUBJECT_ID
const RINGS = [
  { id: 'physics', subjectId: 'physics', topics: physics },
  { id: 'chemistry', subjectId: 'chemistry', topics: chemistry },
  { id: 'biology', subjectId: 'botany', topics: botany.concat(zoology) },
] as const

interface SubjectRingsProps {
  progressByTopicId: ProgressByTopicId
  onOpenSubject(subjectId: SubjectId): void
}

export function SubjectRings({ progressByTopicId, onOpenSubject }: SubjectRingsProps): ReactNode {
  const flexDirection = useIsNarrow(WIDE_LAYOUT_MIN_WIDTH) ? 'column' : 'row'
  return (
    <GlassCard style={styles.card}>
      {RINGS.map(({ id, subjectId, topics }) => {
        const { ratio } = getCompletion(progressByTopicId, topics)
        return (
          <Touchable
            key={id}
            aria-label={`${SUBJECT_NAMES[id]}, ${formatPercent(ratio)}`}
            onPress={() => onOpenSubject(subjectId)}
            style={[styles.ring, { flexDirection }]}
          >
            <ProgressRing label={SUBJECT_NAMES[id]} ratio={ratio} size={46} color={id} />
            <AppText variant="label">{SUBJECT_NAMES[id]}</AppText>
          </Touchable>
        )
      })}
    </GlassCard>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: 0,
    paddingHorizontal: 0,
    paddingVertical: 10,
  },
  ring: { alignItems: 'center', gap: 7 },
})
