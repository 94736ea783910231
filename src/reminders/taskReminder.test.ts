import { expect, it } from 'vitest'

import { toTimestamp } from '../time/localDate'
import { describeTaskReminder } from './taskReminder'

const NOW = toTimestamp('2027-01-10', '01:30')

it.each([
  ['2027-01-10', '08:00', 'Reminder on Sun 10 Jan, 7:30 am'],
  ['2027-01-11', '00:15', 'Reminder on Sun 10 Jan, 11:45 pm'],
  ['2027-01-10', '02:00', 'No reminder: this is due within 30 minutes.'],
  ['2027-01-09', '08:00', 'No reminder: Sat 9 Jan, 8:00 am has passed.'],
])('describes the reminder of a task due on %s at %s', (date, time, expectedText) => {
  expect(describeTaskReminder(toTimestamp(date, time), NOW)).toBe(expectedText)
})
