import { expect, it } from 'vitest'

import { getRevisionMinutes } from './revisionMinutes'

it.each([
  [10, 5],
  [40, 5],
  [45, 10],
  [70, 10],
  [75, 15],
  [105, 20],
  [150, 20],
])('gives a topic of %i minutes a revision of %i', (estMinutes, expectedMinutes) => {
  expect(getRevisionMinutes({ estMinutes })).toBe(expectedMinutes)
})
