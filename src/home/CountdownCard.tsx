import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Pace } from '../examPlan/pace'
import { describePace } from '../examPlan/paceLabels'
import { formatPercent, pluralize } from '../text/formatNumber'
import { SPACING } from '../theme/scales'
import { formatRelativeDate } from '../time/formatDate'
import { countDaysBetween } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { Chip } from '../ui/Chip'
import { HeroCard } from '../ui/HeroCard'
import { ProgressRing } from '../ui/ProgressRing'
import { Row } from '../ui/Row'
import { Touchable } from '../ui/Touchable'
import { useIsNarrow, WIDE_LAYOUT_MIN_WIDTH } from '../ui/useIsNarrow'

interface CountdownCardProps {
  today: LocalDate
  examDate: LocalDate
  completionRatio: number
  pace: Pace
  onOpenExamPlan(): void
  onOpenSyllabus(): void
  onChangeExamDate(): void
}

export function CountdownCard({
  today,
  examDate,
  completionRatio,
  pace,
  onOpenExamPlan,
  onOpenSyllabus,
  onChangeExamDate,
}: CountdownCardProps): ReactNode {
  const dayCount = countDaysBetween(today, examDate)
  const hasPassed = dayCount < 0
  const isNarrow = useIsNarrow(WIDE_LAYOUT_MIN_WIDTH)

  const nextStep = dayCount !== 0 && (
    <Row>
      {dayCount > 0 && (
        <Chip
          variant="onHero"
          label={describePace(pace, { today, examDate })}
          hasChevron
          onPress={onOpenExamPlan}
        />
      )}
      {hasPassed && (
        <Chip
          variant="onHero"
          icon="calendar-outline"
          label="Pick a new date"
          onPress={onChangeExamDate}
        />
      )}
    </Row>
  )
  return (
    <HeroCard style={nextStep && styles.cardWithChip}>
      <Row>
        <View style={styles.countdown}>
          <Touchable onPress={hasPassed ? onChangeExamDate : onOpenExamPlan}>
            <AppText variant="label" color="onHero">
              NEET · {formatRelativeDate(examDate, today)}
            </AppText>
            {dayCount > 0 ? (
              <Row align="baseline" canWrap>
                <AppText variant="display" color="onHero">
                  {dayCount}
                </AppText>
                <AppText variant="rowTitle" color="onHero">
                  {pluralize(dayCount, 'day')} to go
                </AppText>
              </Row>
            ) : (
              <AppText variant="title" color="onHero">
                {hasPassed ? 'Exam day passed — update date' : 'It’s exam day.\nAll the best!'}
              </AppText>
            )}
          </Touchable>
          {!isNarrow && nextStep}
        </View>
        <Touchable
          aria-label={`${formatPercent(completionRatio)} of the syllabus completed`}
          onPress={onOpenSyllabus}
        >
          <ProgressRing
            label="Syllabus"
            ratio={completionRatio}
            size={92}
            color="onHero"
            trackColor="heroTrack"
          >
            <AppText variant="title" color="onHero" maxFontSizeMultiplier={1.1}>
              {formatPercent(completionRatio)}
            </AppText>
            <AppText variant="caption" color="onHero" maxFontSizeMultiplier={1.1}>
              syllabus
            </AppText>
          </ProgressRing>
        </Touchable>
      </Row>
      {isNarrow && nextStep}
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  cardWithChip: { gap: SPACING.xs, paddingBottom: SPACING.md },
  countdown: { flex: 1, gap: SPACING.xs },
})
