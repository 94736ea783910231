export interface Student {
  description: string
  /** Days from the first use of the app to the exam. */
  dayCount: number
  priorStudyRatio: number
  /** Inclusive day numbers, from 1, on which the app is not opened. */
  absence?: { firstDay: number; lastDay: number }
}

export const DAILY_GOAL_MINUTES = 540
export const LIMIT_MINUTES = 180
export const SEEDS = [1, 2, 3, 4, 5]

export const STUDENTS: Student[] = [
  {
    description: 'Repeat year, 113 days, 60% studied before',
    dayCount: 113,
    priorStudyRatio: 0.6,
  },
  {
    description: 'Class 11, 484 days, starting from nothing',
    dayCount: 484,
    priorStudyRatio: 0,
  },
  {
    description: 'Class 12, 240 days, 50% studied before, ill on days 60–68',
    dayCount: 240,
    priorStudyRatio: 0.5,
    absence: { firstDay: 60, lastDay: 68 },
  },
]
