import { string } from 'yup'
import type { StringSchema } from 'yup'

import type { LocalDate } from '../time/localDate'
import { parseDuration } from './duration'
import { formatNumber } from './formatNumber'
import { parseInteger } from './parseNumber'

interface NumberLimits {
  min: number
  max: number
  isOptional?: boolean
}

/** A trimmed text field. `getError` returns the message for the student, or `null` when valid. */
export function createFieldSchema(getError: (text: string) => string | null): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test((text, context) => {
      const message = getError(text)
      return message === null || context.createError({ message })
    })
}

export function createNameSchema(maxLength: number, emptyMessage: string): StringSchema<string> {
  return createFieldSchema((text) => {
    if (text === '') return emptyMessage
    if (text.length > maxLength)
      return `Keep it to ${maxLength} characters. This has ${text.length}.`
    return null
  })
}

export function createIntegerSchema({ min, max, isOptional }: NumberLimits): StringSchema<string> {
  return createFieldSchema((text) => {
    if (isOptional && text === '') return null
    const value = parseInteger(text)
    if (value >= min && value <= max) return null
    return `Enter a whole number between ${min} and ${formatNumber(max)}.`
  })
}

export function createDurationSchema({ min, max, isOptional }: NumberLimits): StringSchema<string> {
  return createFieldSchema((text) => {
    if (isOptional && text === '') return null
    const minutes = parseDuration(text)
    if (Number.isNaN(minutes)) return 'Enter a time like 45 min or 1 h 30 min.'
    if (minutes >= min && minutes <= max) return null

    const rangeMessage = `Enter between ${min} and ${max} minutes.`
    const isValidAsHours = minutes * 60 >= min && minutes * 60 <= max
    return isValidAsHours ? `${rangeMessage} For hours, type ${minutes} h.` : rangeMessage
  })
}

export function createPastDateSchema(today: LocalDate): StringSchema<string> {
  return createFieldSchema((date) => (date <= today ? null : 'Pick today or an earlier date.'))
}
