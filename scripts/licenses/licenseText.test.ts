import { expect, it } from 'vitest'

import { parseLicenseText } from './licenseText'

it('extracts every copyright line', () => {
  const { copyright } = parseLicenseText('Copyright (c) 2015 A\nCopyright 2020 B\n\nTerms.')

  expect(copyright).toBe('Copyright (c) 2015 A\nCopyright 2020 B')
})

it('leaves the heading and the holder out of the text', () => {
  expect(parseLicenseText('The MIT License (MIT)\n\nCopyright © A\n\nTerms.').text).toBe('Terms.')
})

it('unwraps lines and keeps paragraphs', () => {
  expect(parseLicenseText('First\r\n  clause.\r\n\r\nSecond.').text).toBe(
    'First clause.\n\nSecond.',
  )
})

it('keeps a wrapped line of the terms that starts with Copyright', () => {
  expect(parseLicenseText('Ask the\nCopyright Holder.').text).toBe('Ask the Copyright Holder.')
})
