import { isEqual } from 'es-toolkit'

/** Compares only the fields of `input`. `stored` is undefined for a new record. */
export function isUnchanged<Input extends object>(
  stored: Input | undefined,
  input: Input,
): boolean {
  return stored !== undefined && isEqual(stored, { ...stored, ...input })
}
