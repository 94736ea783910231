import { describe, expect, it } from 'vitest'

import { listTitles } from '../../tests/support/planBuilders'
import { searchTopics } from './searchTopics'
import { TOPICS } from './syllabus'

function searchTitles(query: string) {
  return listTitles(searchTopics(query))
}

describe('searchTopics', () => {
  it('finds every topic by its title', () => {
    expect(TOPICS.filter(({ title }) => !searchTitles(title).includes(title))).toEqual([])
  })

  it.each([
    "Newton's first law",
    'Newton’s first law',
    'newtons first law',
    'NEWTON FIRST LAW',
    '  newton   first\u00a0law. ',
    'first law newton',
    'newt fir la',
  ])('finds the same topic for %j', (query) => {
    expect(searchTitles(query)).toEqual(["Inertia and Newton's first law"])
  })

  it.each(['co-dominance', 'codominance', 'co dominance', 'co–dominance', 'co - dominance'])(
    'finds a hyphenated word typed as %j',
    (query) => {
      expect(searchTitles(query)).toEqual(['Incomplete dominance and co-dominance'])
    },
  )

  it.each(['semi-conductor', 'semi conductor'])('finds a compound word typed as %j', (query) => {
    expect(searchTitles(query)[0]).toBe('Intrinsic and extrinsic semiconductors')
  })

  it('ranks the p-block first for "p block"', () => {
    expect(searchTopics('p block')[0].topic.chapterId).toBe('chemistry-p-block-13-14')
  })

  it.each([
    ['hybridization', 'Hybridisation of atomic orbitals'],
    ['hybridiz', 'Hybridisation of atomic orbitals'],
    ['center of mass', 'Centre of mass'],
    ['vapor pressure', "Vapour pressure and Raoult's law"],
    ['sulfur', 'Estimating halogens, sulphur and phosphorus'],
    ['hemoglobin', 'Transport of oxygen and carbon dioxide'],
    ['estrogen', 'Hormones of gonads, heart, kidney and gut'],
  ])('accepts the American spelling %j', (query, expectedTitle) => {
    expect(searchTitles(query)[0]).toBe(expectedTitle)
  })

  it('accepts a possessive that the syllabus does not have', () => {
    expect(searchTitles("Bohr's model")).toContain('Bohr model of hydrogen-like species')
  })

  it('accepts a plural that the syllabus does not have', () => {
    expect(searchTitles('impulses')).toContain('Impulse')
  })

  it('reads an ampersand as "and"', () => {
    expect(searchTitles('fission&fusion')).toEqual(['Nuclear fission and fusion'])
  })

  it('finds the topics of a chapter by its title', () => {
    expect(searchTitles('living world')).toContain('Taxonomic categories')
  })

  it('ranks a title match before a keyword match', () => {
    expect(searchTitles('bohr model')).toEqual([
      'Bohr model of hydrogen-like species',
      'Bohr orbits and energy levels',
    ])
  })

  it('names the keyword that matched', () => {
    expect(searchTopics('okazaki')).toMatchObject([{ matchedKeyword: 'Okazaki fragments' }])
  })

  it('names no keyword when the title matches', () => {
    expect(searchTopics('buffer')).toMatchObject([{ matchedKeyword: null }])
  })

  it.each(['', '   ', '-', '(', '.*', '\\', 'प्रकाश', 'pulse code'])(
    'finds nothing for %j',
    (query) => {
      expect(searchTopics(query)).toEqual([])
    },
  )
})
