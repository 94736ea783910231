import { expect, it } from 'vitest'

import { createTask, createTaskInput } from '../../tests/support/studyBuilders'
import { getValidationErrors } from '../../tests/support/validationErrors'
import { taskSchema, toTaskInput, toTaskValues } from './taskForm'
import type { TaskValues } from './taskForm'

const values = toTaskValues(createTask(), '2027-01-09')

function submitForm(overrides: Partial<TaskValues>) {
  return toTaskInput(taskSchema.validateSync({ ...values, ...overrides }))
}

function getErrors(overrides: Partial<TaskValues>) {
  return getValidationErrors(taskSchema, { ...values, ...overrides })
}

it('defaults a new task to today at medium priority', () => {
  expect(toTaskValues(undefined, '2027-01-09')).toMatchObject({
    dueOn: '2027-01-09',
    priority: 'medium',
  })
})

it('saves a pasted title as one trimmed line', () => {
  expect(submitForm({ title: ' Read\u00A0NCERT\r\noptics\n' }).title).toBe('Read NCERT optics')
})

it.each(['', '   ', '\u200B\u3164'])('refuses the blank title %j', (title) => {
  expect(getErrors({ title })).toEqual({ title: 'Give the task a title.' })
})

it('accepts a title of 120 Hindi characters', () => {
  expect(getErrors({ title: 'प्रकाश'.repeat(20) })).toEqual({})
})

it('refuses a title of 121 characters with its length', () => {
  expect(getErrors({ title: 'a'.repeat(121) })).toEqual({
    title: 'Keep it to 120 characters. This has 121.',
  })
})

it('accepts a task without a date', () => {
  expect(getErrors({ dueOn: null })).toEqual({})
})

it('refuses a time without a date', () => {
  expect(getErrors({ dueOn: null, dueTime: '18:00' })).toEqual({
    dueOn: 'Pick a date for this time.',
  })
})

it.each([
  [' \u200B', null],
  ['1', 1],
  ['1h30', 90],
  ['600', 600],
])('saves the estimate %j as %s', (estimate, expected) => {
  expect(submitForm({ estimate }).estMinutes).toBe(expected)
})

it.each(['0', '601'])('refuses an estimate of %s minutes', (estimate) => {
  expect(getErrors({ estimate })).toEqual({ estimate: 'Enter between 1 and 600 minutes.' })
})

it('changes nothing when an existing task is submitted unedited', () => {
  const input = createTaskInput({
    dueOn: '2027-01-02',
    dueTime: '18:00',
    priority: 'high',
    estMinutes: 85,
  })

  expect(submitForm(toTaskValues(createTask(input), '2027-01-09'))).toEqual(input)
})

it('shows the estimate of an edited task in minutes', () => {
  const task = createTask({ estMinutes: 90 })

  expect(toTaskValues(task, '2027-01-09').estimate).toBe('90')
})
