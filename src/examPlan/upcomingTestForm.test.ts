import { expect, it } from 'vitest'

import { createUpcomingTestSchema } from './upcomingTestForm'

const SCHEMA = createUpcomingTestSchema('2027-01-09')
const VALUES = { name: 'Unit test', scheduledOn: '2027-01-09', chapterIds: ['physics-atoms'] }

it('accepts a test today', () => {
  expect(SCHEMA.isValidSync(VALUES)).toBe(true)
})

it('trims the name', () => {
  expect(SCHEMA.validateSync({ ...VALUES, name: ' Unit test ' }).name).toBe('Unit test')
})

it('refuses a blank name', () => {
  expect(SCHEMA.isValidSync({ ...VALUES, name: ' ' })).toBe(false)
})

it.each([
  [{ scheduledOn: '2027-01-08' }, 'Pick today or a later date.'],
  [{ chapterIds: [] }, 'Pick at least one chapter.'],
])('refuses %j with its cause', (overrides, expectedMessage) => {
  expect(() => SCHEMA.validateSync({ ...VALUES, ...overrides })).toThrow(expectedMessage)
})
