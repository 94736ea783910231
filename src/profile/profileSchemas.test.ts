import { expect, it } from 'vitest'

import { createOnboardingSchema } from './profileSchemas'

const SCHEMA = createOnboardingSchema('2027-01-09')
const VALUES = { classLevel: '12', examDate: '2027-05-02', dailyGoal: '6 h' }

it('accepts an exam tomorrow', () => {
  expect(SCHEMA.isValidSync({ ...VALUES, examDate: '2027-01-10' })).toBe(true)
})

it.each(['2027-01-09', '2026-05-03'])('refuses an exam on %s', (examDate) => {
  expect(() => SCHEMA.validateSync({ ...VALUES, examDate })).toThrow(
    'Pick an exam date after today.',
  )
})

it.each(['30', '960', ' 1.5 h '])('accepts a daily goal of %j', (dailyGoal) => {
  expect(SCHEMA.isValidSync({ ...VALUES, dailyGoal })).toBe(true)
})

it.each(['29', '961'])('refuses a daily goal of %j', (dailyGoal) => {
  expect(() => SCHEMA.validateSync({ ...VALUES, dailyGoal })).toThrow(
    'Enter between 30 and 960 minutes.',
  )
})
