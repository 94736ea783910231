import { expect, it } from 'vitest'

import { IMPULSE } from '../../tests/support/topics'
import { getStudyTitle } from './studyTitle'

it('uses the title of the topic', () => {
  expect(getStudyTitle(IMPULSE.id)).toBe('Impulse')
})

it.each([null, 'unknown-topic'])('uses a general title for the topic id %s', (topicId) => {
  expect(getStudyTitle(topicId)).toBe('General study')
})
