import { describe, expect, it } from 'vitest'

import { parseDecimal, parseInteger } from './parseNumber'

describe('parseInteger', () => {
  it.each([
    '1200',
    '\u00A01200 ',
    '1,200',
    '1200.0',
    '+1200',
    '01200',
    '१२००',
    '１２００',
    '\u202A1200',
  ])('reads %j as 1200', (text) => {
    expect(parseInteger(text)).toBe(1200)
  })

  it('reads a typographic minus sign', () => {
    expect(parseInteger('−4')).toBe(-4)
  })

  it.each(['', '1.200', '1.000', '0,500', '54,8', '548.5', '5 48', '1e3', '0x10', 'Infinity'])(
    'rejects %j',
    (text) => {
      expect(parseInteger(text)).toBeNaN()
    },
  )
})

describe('parseDecimal', () => {
  it.each(['98.5', '98,5', ' 98.50 ', '९८.५'])('reads %j as 98.5', (text) => {
    expect(parseDecimal(text)).toBe(98.5)
  })

  it.each(['', '.', '98.5.1', '98,5,1', '98 5', '9.85e1', 'NaN'])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNaN()
  })
})
