import type { ReactNode } from 'react'
import { G, Rect, Text } from 'react-native-svg'

import { TEXT_STYLES } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { formatDate, formatRelativeDate } from '../time/formatDate'
import { listDates } from '../time/localDate'
import type { DateRange, LocalDate } from '../time/localDate'
import { AxisLabel } from '../ui/charts/AxisLabel'
import { ChartFrame } from '../ui/charts/ChartFrame'
import { listActiveRuns, listCalendarWeeks } from './calendarWeeks'

const HEADER_HEIGHT = 20
const ROW_HEIGHT = 33
const PILL_HEIGHT = 29

interface StreakCalendarProps {
  activeDates: ReadonlySet<LocalDate>
  range: DateRange
  today: LocalDate
}

/** Consecutive active days merge into one pill. */
export function StreakCalendar({ activeDates, range, today }: StreakCalendarProps): ReactNode {
  const { colors } = useTheme()
  const dates = listDates(range)
  const visibleActiveDates = new Set(dates.filter((date) => activeDates.has(date)))
  const weeks = dates.length === 7 ? [dates] : listCalendarWeeks(range)
  const leadingCellCount = weeks.flat().indexOf(range.startDate)
  const points = dates.map((date) => ({
    description: `${formatRelativeDate(date, today)}: ${activeDates.has(date) ? 'counted' : 'not counted'}`,
  }))

  function getIndexAt({ x, y }: { x: number; y: number }, width: number): number {
    const rowIndex = Math.max(0, Math.floor((y - HEADER_HEIGHT) / ROW_HEIGHT))
    return rowIndex * 7 + Math.floor((x / width) * 7) - leadingCellCount
  }

  function renderDay(date: LocalDate, x: number): ReactNode {
    const { fontFamily, fontSize } = TEXT_STYLES[date === today ? 'labelStrong' : 'detail']
    return (
      <Text
        key={date}
        x={x}
        y={PILL_HEIGHT / 2 + 4}
        textAnchor="middle"
        fill={colors.text}
        fontFamily={fontFamily}
        fontSize={fontSize}
      >
        {formatDate(date, 'dayOfMonth')}
      </Text>
    )
  }

  function renderPlot(width: number): ReactNode {
    const cellWidth = width / 7
    return (
      <>
        {weeks[0]?.map((date, index) => (
          <AxisLabel
            key={date}
            x={cellWidth * (index + 0.5)}
            y={12}
            anchor="middle"
            text={formatDate(date, 'weekday').charAt(0)}
          />
        ))}
        {weeks.map((week, rowIndex) => (
          <G key={week[0]} transform={`translate(0 ${HEADER_HEIGHT + rowIndex * ROW_HEIGHT})`}>
            {listActiveRuns(week, visibleActiveDates).map(({ startIndex, dayCount }) => (
              <Rect
                key={startIndex}
                x={cellWidth * startIndex}
                width={cellWidth * dayCount}
                height={PILL_HEIGHT}
                rx={PILL_HEIGHT / 2}
                fill={colors.calendarFill}
              />
            ))}
            {week.map(
              (date, index) => dates.includes(date) && renderDay(date, cellWidth * (index + 0.5)),
            )}
          </G>
        ))}
      </>
    )
  }

  return (
    <ChartFrame
      label="Streak days"
      points={points}
      height={HEADER_HEIGHT + weeks.length * ROW_HEIGHT}
      getIndexAt={getIndexAt}
      renderPlot={renderPlot}
    />
  )
}
