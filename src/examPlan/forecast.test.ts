import { expect, it } from 'vitest'

import {
  createDueTopic,
  createImportedTopic,
  createLastStageTopic,
  createPlanInput,
} from '../../tests/support/planBuilders'
import { BUFFER_SOLUTIONS, DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import { buildDailyPlan } from './dailyPlan'
import { buildForecast } from './forecast'

it('gives today its whole list and the next six days their scheduled revisions', () => {
  const input = createPlanInput({
    completedTopics: [
      createDueTopic(IMPULSE, '2027-01-07'),
      createImportedTopic(BUFFER_SOLUTIONS),
      createLastStageTopic(DNA_REPLICATION, '2027-01-15'),
    ],
  })

  const forecast = buildForecast(input, buildDailyPlan(input))

  expect(forecast.map(({ minutes }) => minutes)).toEqual([20, 0, 0, 0, 0, 0, 15])
})
