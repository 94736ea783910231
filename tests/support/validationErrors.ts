import { ValidationError } from 'yup'
import type { Schema } from 'yup'

/** The message that a form shows beside each field, by field path. */
export function getValidationErrors(schema: Schema, values: unknown) {
  try {
    schema.validateSync(values, { abortEarly: false })
    return {}
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]))
  }
}
