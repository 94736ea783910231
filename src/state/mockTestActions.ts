import type { UpcomingTestDetails } from '../api/types'
import { isResultOf } from '../examPlan/upcomingTests'
import type { MockTestInput } from '../mockTests/mockTest'
import type { Account } from './account'
import { isUnchanged } from './isUnchanged'
import { runAction } from './runAction'

/** The caller supplies the id, so saving twice writes one test. */
export function saveMockTest(account: Account, id: string, input: MockTestInput): Promise<boolean> {
  return runAction(account, ({ state, now }) => {
    const test = state.mockTests.find((candidate) => candidate.id === id)
    if (isUnchanged(test, input)) return null
    const createdAt = test?.createdAt ?? now
    return {
      upserts: [{ type: 'mock_test', id, data: { ...input, createdAt } }],
      message: { title: input.name, detail: `Saved · ${input.score} of ${input.maxScore}` },
    }
  })
}

export function deleteMockTest(account: Account, id: string): Promise<boolean> {
  return runAction(account, ({ state }) => {
    const test = state.mockTests.find((candidate) => candidate.id === id)
    if (!test) return null
    const isPlanned = state.upcomingTests.some((upcomingTest) => isResultOf(test, upcomingTest))
    const detail = isPlanned ? 'Score deleted. The test stays in your plan.' : 'Test deleted'
    return {
      deletions: [{ type: 'mock_test', id }],
      message: { title: test.name, detail },
    }
  })
}

export function saveUpcomingTest(
  account: Account,
  id: string,
  data: UpcomingTestDetails,
): Promise<boolean> {
  return runAction(account, ({ state }) => {
    const test = state.upcomingTests.find((candidate) => candidate.id === id)
    if (isUnchanged(test, data)) return null
    return { upserts: [{ type: 'upcoming_test', id, data }] }
  })
}

export function deleteUpcomingTest(account: Account, id: string): Promise<boolean> {
  return runAction(account, ({ state }) => {
    const test = state.upcomingTests.find((candidate) => candidate.id === id)
    if (!test) return null
    return {
      deletions: [{ type: 'upcoming_test', id }],
      message: { title: test.name, detail: 'Removed from your plan' },
    }
  })
}
