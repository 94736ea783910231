import type { Tone } from '../theme/themes'

interface SelectionOption<Value> {
  value: Value
  label: string
  tone?: Tone
}

export interface SelectionProps<Value> {
  /** The accessibility label of the group. */
  label: string
  options: readonly SelectionOption<Value>[]
  value: Value
  onChange(value: Value): void
}
