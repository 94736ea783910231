import { escape } from 'es-toolkit'

export interface Html {
  markup: string
}

export type HtmlValue = string | number | Html | HtmlValue[]

/** A template tag that escapes every interpolated value which is not itself `Html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) }
}

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(renderValue).join('')
  return typeof value === 'object' ? value.markup : escape(String(value))
}
