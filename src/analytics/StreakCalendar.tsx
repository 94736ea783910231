import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADII, SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { formatDate } from '../time/formatDate'
import { isInRange, listDates } from '../time/localDate'
import type { DateRange, LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { listCalendarWeeks } from './calendarWeeks'

interface StreakCalendarProps {
  activeDates: ReadonlySet<LocalDate>
  range: DateRange
  today: LocalDate
}

/** Consecutive active days merge into one pill. */
export function StreakCalendar({ activeDates, range, today }: StreakCalendarProps): ReactNode {
  const { colors } = useTheme()
  const dates = listDates(range)
  const weeks = dates.length === 7 ? [dates] : listCalendarWeeks(range)
  const activeDateLabels = weeks
    .flat()
    .filter(isActive)
    .map((date) => formatDate(date, 'dayMonth'))

  function isActive(date: LocalDate | undefined): boolean {
    return date !== undefined && isInRange(date, range) && activeDates.has(date)
  }

  function renderDay(date: LocalDate, index: number, week: LocalDate[]): ReactNode {
    const pillStyle = [
      { backgroundColor: colors.calendarFill },
      !isActive(week[index - 1]) && styles.runStart,
      !isActive(week[index + 1]) && styles.runEnd,
    ]
    return (
      <View key={date} style={[styles.day, isActive(date) && pillStyle]}>
        {isInRange(date, range) && (
          <AppText variant={date === today ? 'labelStrong' : 'detail'}>
            {formatDate(date, 'dayOfMonth')}
          </AppText>
        )}
      </View>
    )
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Streak days: ${activeDateLabels.join(', ') || 'none'}`}
      style={styles.calendar}
    >
      <View style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.weekday}
          >
            {formatDate(date, 'weekday').charAt(0)}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  calendar: { gap: SPACING.xs },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  runStart: { borderTopLeftRadius: RADII.card, borderBottomLeftRadius: RADII.card },
  runEnd: { borderTopRightRadius: RADII.card, borderBottomRightRadius: RADII.card },
})
