import { expect, it } from 'vitest'

import { estimateExamDate } from './examDate'

it.each([
  ['11', '2027-01-09', '2028-05-07'],
  ['11', '2027-04-01', '2029-05-06'],
  ['12', '2027-03-31', '2027-05-02'],
  ['12', '2027-04-01', '2028-05-07'],
  ['repeat', '2027-05-01', '2027-05-02'],
  ['repeat', '2027-05-02', '2028-05-07'],
  ['repeat', '2033-01-01', '2033-05-01'],
] as const)(
  'estimates for class level %s on %s an exam on %s',
  (classLevel, today, expectedDate) => {
    expect(estimateExamDate(classLevel, today)).toBe(expectedDate)
  },
)
