import { uniq } from 'es-toolkit'
import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { planBacklog } from '../../src/examPlan/backlog'
import { buildDailyPlan } from '../../src/examPlan/dailyPlan'
import { getFutureMinutesByDate } from '../../src/examPlan/forecast'
import type { PlanInput } from '../../src/examPlan/planInput'
import { listRevisionGroups } from '../../src/examPlan/revisionGroups'
import { canRevise, isDue } from '../../src/progress/topicProgress'
import type { CompletedTopic } from '../../src/progress/topicProgress'
import { sumRevisionMinutes } from '../../src/revisions/revisionMinutes'
import { planStateArbitrary, toPlanInput } from '../support/planArbitraries'
import { applyRevisions, listTitles } from '../support/planBuilders'

const PARAMETERS = { seed: 20270109, numRuns: 300 }

function assertForAllInputs(assertion: (input: PlanInput) => void) {
  fc.assert(fc.property(planStateArbitrary.map(toPlanInput), assertion), PARAMETERS)
}

function listPlanRows(input: PlanInput): CompletedTopic[] {
  const { dueRevisions, extraRevisions } = buildDailyPlan(input)
  return [...dueRevisions, ...extraRevisions]
}

function listScreenRows(input: PlanInput) {
  return listRevisionGroups(buildDailyPlan(input), input.today).flatMap(({ items }) => items)
}

function listDueTitles({ completedTopics, today }: PlanInput) {
  return listTitles(completedTopics.filter(({ progress }) => isDue(progress, today))).sort()
}

describe.each([
  ['the daily plan', listPlanRows],
  ['the Revisions list', listScreenRows],
])('%s', (_, listRows) => {
  it('has every due topic', () => {
    assertForAllInputs((input) => {
      expect(listTitles(listRows(input))).toEqual(expect.arrayContaining(listDueTitles(input)))
    })
  })

  it('has no topic twice', () => {
    assertForAllInputs((input) => {
      const titles = listTitles(listRows(input))

      expect(titles).toEqual(uniq(titles))
    })
  })

  it('has only rows that accept a revision', () => {
    assertForAllInputs((input) => {
      expect(listRows(input).filter(({ progress }) => !canRevise(progress, input.today))).toEqual(
        [],
      )
    })
  })

  it('loses exactly the row of each completed revision', () => {
    const indexesArbitrary = fc.array(fc.nat(), { minLength: 12, maxLength: 12 })
    const property = fc.property(planStateArbitrary, indexesArbitrary, (state, indexes) => {
      let input = toPlanInput(state)
      const expectedRows = listRows(input)
      for (const index of indexes.slice(0, expectedRows.length)) {
        input = applyRevisions(input, expectedRows.splice(index % expectedRows.length, 1))

        expect(listTitles(listRows(input))).toEqual(listTitles(expectedRows))
      }
    })

    fc.assert(property, PARAMETERS)
  })

  it('is the same in whatever order the events arrived', () => {
    const permutationArbitrary = planStateArbitrary.chain((state) =>
      fc.tuple(
        fc.constant(state),
        fc.shuffledSubarray(state.records, { minLength: state.records.length }),
      ),
    )
    const property = fc.property(permutationArbitrary, ([state, records]) => {
      expect(listRows(toPlanInput({ ...state, records }))).toEqual(listRows(toPlanInput(state)))
    })

    fc.assert(property, PARAMETERS)
  })
})

describe('extra revisions', () => {
  it('fit in the minutes that due and completed revisions leave', () => {
    assertForAllInputs((input) => {
      const { dueRevisions, extraRevisions, revisedMinutes } = buildDailyPlan(input)
      const availableMinutes =
        input.limitMinutes - revisedMinutes - sumRevisionMinutes(dueRevisions)

      expect(sumRevisionMinutes(extraRevisions)).toBeLessThanOrEqual(Math.max(0, availableMinutes))
    })
  })

  it.each(['2027-01-09', '2027-01-08', '2026-05-03'])(
    'are absent on 9 January with an exam on %s',
    (examDate) => {
      assertForAllInputs((input) => {
        expect(buildDailyPlan({ ...input, examDate }).extraRevisions).toEqual([])
      })
    },
  )
})

describe('the backlog plan', () => {
  it('assigns each due topic exactly once', () => {
    assertForAllInputs((input) => {
      expect(listTitles(planBacklog(input).assignments).sort()).toEqual(listDueTitles(input))
    })
  })

  it('assigns no date before today', () => {
    assertForAllInputs((input) => {
      const { assignments } = planBacklog(input)

      expect(assignments.filter(({ assignedDate }) => assignedDate < input.today)).toEqual([])
    })
  })

  it('keeps each assigned date within the limit', () => {
    assertForAllInputs((input) => {
      const { revisedMinutes } = buildDailyPlan(input)
      const usedMinutesByDate = getFutureMinutesByDate(input).set(input.today, revisedMinutes)

      const { assignments } = planBacklog(input)

      for (const [date, items] of Map.groupBy(assignments, (item) => item.assignedDate)) {
        const minutes = (usedMinutesByDate.get(date) ?? 0) + sumRevisionMinutes(items)
        expect(minutes).toBeLessThanOrEqual(input.limitMinutes)
      }
    })
  })
})
