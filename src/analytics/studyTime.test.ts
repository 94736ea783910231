import { expect, it } from 'vitest'

import { createSession } from '../../tests/support/studyBuilders'
import { DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import { summarizeStudyTime } from './studyTime'

const TODAY = '2027-01-09'
const range = { startDate: '2027-01-07', endDate: TODAY }
const minutesByDate = new Map([
  ['2027-01-06', 500],
  ['2027-01-07', 60],
  ['2027-01-09', 40],
])
const sessions = [
  createSession('2027-01-07', 60, IMPULSE),
  createSession('2027-01-09', 25, DNA_REPLICATION),
  createSession('2027-01-09', 15),
]
const summary = summarizeStudyTime(minutesByDate, sessions, range, TODAY)

it('lists every date of the range, with 0 for a date without study', () => {
  expect(summary.days.map(({ minutes }) => minutes)).toEqual([60, 0, 40])
})

it('averages over every date of the range', () => {
  expect(summary).toMatchObject({ totalMinutes: 100, averageMinutes: 33 })
})

it('assigns a session to the subject of its topic', () => {
  expect(summary.subjects).toEqual([
    { subjectId: 'physics', minutes: 60 },
    { subjectId: 'chemistry', minutes: 0 },
    { subjectId: 'botany', minutes: 25 },
    { subjectId: 'zoology', minutes: 0 },
  ])
})

it('counts a session without a topic as unassigned', () => {
  expect(summary.unassignedMinutes).toBe(15)
})

it('counts minutes whose sessions were trimmed as unassigned', () => {
  expect(summarizeStudyTime(minutesByDate, [], range, TODAY).unassignedMinutes).toBe(100)
})

it('leaves the dates before the first study time out of the average', () => {
  const firstDaySummary = summarizeStudyTime(new Map([['2027-01-09', 90]]), [], range, TODAY)

  expect(firstDaySummary.averageMinutes).toBe(90)
})

it('leaves today out of the average until it has study time', () => {
  const morningSummary = summarizeStudyTime(new Map([['2027-01-07', 90]]), [], range, TODAY)

  expect(morningSummary.averageMinutes).toBe(45)
})
