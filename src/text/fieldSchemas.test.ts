import { describe, expect, it } from 'vitest'

import { DAILY_GOAL_LIMITS } from '../profile/profile'
import { createDurationSchema, createIntegerSchema, createPastDateSchema } from './fieldSchemas'

describe('a duration field for the daily goal', () => {
  const schema = createDurationSchema(DAILY_GOAL_LIMITS)

  it.each(['30', '960', '16 h', '6.5 hrs', '8:00'])('accepts %j', (text) => {
    expect(schema.isValidSync(text)).toBe(true)
  })

  it.each([
    ['29', 'Enter between 30 and 960 minutes.'],
    ['961', 'Enter between 30 and 960 minutes.'],
    ['6', 'Enter between 30 and 960 minutes. For hours, type 6 h.'],
    ['6.5', 'Enter whole minutes. For hours, type 6.5 h.'],
    ['6.30 hrs', 'That can be read in two ways. Type it like 1 h 30 min.'],
    ['20 h', 'Enter between 30 min and 16 h.'],
    ['45:00', '45:00 means 45 h. Enter between 30 min and 16 h.'],
    ['6-8 hours', 'Enter a time like 45 min or 1 h 30 min.'],
    ['', 'Enter between 30 and 960 minutes.'],
  ])('refuses %j with its cause', async (text, message) => {
    await expect(schema.validate(text)).rejects.toMatchObject({ message })
  })
})

describe('an integer field', () => {
  const schema = createIntegerSchema({ min: 1, max: 2000 })

  it.each(['1', '2,000'])('accepts the boundary %j', (text) => {
    expect(schema.isValidSync(text)).toBe(true)
  })

  it.each(['0', '2001', '7.5', ''])('refuses %j with its range', (text) => {
    expect(() => schema.validateSync(text)).toThrow('Enter a whole number between 1 and 2,000.')
  })
})

describe('a past date field', () => {
  const schema = createPastDateSchema('2027-01-09')

  it('accepts today', () => {
    expect(schema.isValidSync('2027-01-09')).toBe(true)
  })

  it('refuses tomorrow', () => {
    expect(() => schema.validateSync('2027-01-10')).toThrow('Pick today or an earlier date.')
  })
})
