import { expect, it } from 'vitest'

import { joinDetails } from './joinDetails'

it('joins only the parts that are present', () => {
  expect(joinDetails([null, '6:00 pm', false, '', undefined, '45 min'])).toBe('6:00 pm · 45 min')
})
