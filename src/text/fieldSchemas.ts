import { string } from 'yup'
import type { StringSchema } from 'yup'

import type { LocalDate } from '../time/localDate'
import { cleanText } from './cleanText'
import { formatDuration, isAmbiguousDuration, isTypedInMinutes, parseDuration } from './duration'
import { formatNumber } from './formatNumber'
import { parseInteger } from './parseNumber'

interface NumberLimits {
  min: number
  max: number
  isOptional?: boolean
}

/** A one-line field. `getError` returns the message for the student, or `null` when valid. */
export function createFieldSchema(getError: (text: string) => string | null): StringSchema<string> {
  return string()
    .transform(cleanText)
    .defined()
    .test((text, context) => {
      const message = getError(text)
      return message === null || context.createError({ message })
    })
}

/** `maxLength` is in UTF-16 code units, which the server also counts. */
export function createNameSchema(maxLength: number, emptyMessage: string): StringSchema<string> {
  return createFieldSchema((text) => {
    if (text === '') return emptyMessage
    if (text.length <= maxLength) return null
    return `Keep it to ${maxLength} characters. This has ${text.length}.`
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

export function createDurationSchema(limits: NumberLimits): StringSchema<string> {
  return createFieldSchema((text) =>
    limits.isOptional && text === '' ? null : getDurationError(text, limits),
  )
}

export function createPastDateSchema(today: LocalDate): StringSchema<string> {
  return createFieldSchema((date) => (date <= today ? null : 'Pick today or an earlier date.'))
}

function getDurationError(text: string, { min, max }: NumberLimits): string | null {
  const isWithinLimits = (value: number): boolean => value >= min && value <= max
  const minutes = parseDuration(text)
  if (isWithinLimits(minutes)) return null
  if (isAmbiguousDuration(text)) return 'That can be read in two ways. Type it like 1 h 30 min.'

  const isUnreadable = text !== '' && Number.isNaN(minutes)
  const message = isUnreadable ? 'Enter whole minutes.' : `Enter between ${min} and ${max} minutes.`
  if (isWithinLimits(parseDuration(`${text} h`))) return `${message} For hours, type ${text} h.`
  if (isUnreadable) return 'Enter a time like 45 min or 1 h 30 min.'
  if (text === '' || isTypedInMinutes(text)) return message

  const hoursMessage = `Enter between ${formatDuration(min)} and ${formatDuration(max)}.`
  if (!text.includes(':')) return hoursMessage
  return `${text} means ${formatDuration(minutes)}. ${hoursMessage}`
}
