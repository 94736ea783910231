import { nextSunday } from 'date-fns/nextSunday'
import { parseISO } from 'date-fns/parseISO'

import type { ClassLevel } from '../api/types'
import { toLocalDate } from '../time/localDate'
import type { LocalDate } from '../time/localDate'

/** NEET is usually on the first Sunday of May, after Class 12. The school year starts in April. */
export function estimateExamDate(classLevel: ClassLevel, today: LocalDate): LocalDate {
  const year = Number(today.slice(0, 4))
  if (classLevel === 'repeat') {
    return getFirstSundayOfMay(today < getFirstSundayOfMay(year) ? year : year + 1)
  }
  const schoolYearEnd = today < `${year}-04-01` ? year : year + 1
  return getFirstSundayOfMay(classLevel === '11' ? schoolYearEnd + 1 : schoolYearEnd)
}

function getFirstSundayOfMay(year: number): LocalDate {
  return toLocalDate(nextSunday(parseISO(`${year}-04-30`)).getTime())
}
