import { omit } from 'es-toolkit'
import { beforeEach, describe, expect, it } from 'vitest'

import { undoLastAction } from '../../tests/support/arrangeAccount'
import { createMockTest } from '../../tests/support/studyBuilders'
import type { TestDevice } from '../../tests/support/testDevice'
import { startDevice } from '../../tests/support/vitestDevice'
import {
  deleteMockTest,
  deleteUpcomingTest,
  saveMockTest,
  saveUpcomingTest,
} from './mockTestActions'
import { selectPendingTests } from './selectors'

const input = omit(createMockTest(), ['id', 'createdAt'])
let device: TestDevice

describe('a mock test', () => {
  beforeEach(async () => {
    device = await startDevice()
    await saveMockTest(device.account, 'test-1', input)
  })

  it('is removed by Undo after a double tap on Save', async () => {
    await saveMockTest(device.account, 'test-1', input)

    await undoLastAction(device)

    expect(device.getState().mockTests).toEqual([])
  })

  it('keeps its position among tests of the same date when it is edited', async () => {
    device.services.clock.advanceMinutes(1)
    await saveMockTest(device.account, 'test-2', { ...input, score: 600 })
    device.services.clock.advanceMinutes(1)

    await saveMockTest(device.account, 'test-1', { ...input, score: 500 })

    expect(device.getState().mockTests.map(({ score }) => score)).toEqual([500, 600])
  })

  it('has its earlier score after an edit is undone', async () => {
    await saveMockTest(device.account, 'test-1', { ...input, score: 500 })

    await undoLastAction(device)

    expect(device.getState().mockTests).toMatchObject([{ score: 548 }])
  })

  it('leaves the list when it is deleted', async () => {
    await deleteMockTest(device.account, 'test-1')

    expect(device.getState().mockTests).toEqual([])
  })

  it('returns on Undo after a double tap on Delete', async () => {
    await deleteMockTest(device.account, 'test-1')
    await deleteMockTest(device.account, 'test-1')

    await undoLastAction(device)

    expect(device.getState().mockTests).toMatchObject([input])
  })
})

describe('an upcoming test', () => {
  const details = { name: 'Part test 7', scheduledOn: '2027-01-09', chapterIds: ['botany-cell'] }
  const result = { ...input, upcomingTestId: 'upcoming-1' }

  beforeEach(async () => {
    device = await startDevice()
    await saveUpcomingTest(device.account, 'upcoming-1', details)
  })

  it('is replaced by an edit', async () => {
    await saveUpcomingTest(device.account, 'upcoming-1', { ...details, scheduledOn: '2027-01-20' })

    expect(selectPendingTests(device.getState())).toMatchObject([{ scheduledOn: '2027-01-20' }])
  })

  it('is no longer pending once it has a result', async () => {
    await saveMockTest(device.account, 'test-1', result)

    expect(selectPendingTests(device.getState())).toEqual([])
  })

  it('is pending again when its result is deleted', async () => {
    await saveMockTest(device.account, 'test-1', result)

    await deleteMockTest(device.account, 'test-1')

    expect(selectPendingTests(device.getState())).toMatchObject([details])
  })

  it('leaves the plan when it is deleted', async () => {
    await deleteUpcomingTest(device.account, 'upcoming-1')

    expect(device.getState().upcomingTests).toEqual([])
  })

  it('returns when its deletion is undone', async () => {
    await deleteUpcomingTest(device.account, 'upcoming-1')

    await undoLastAction(device)

    expect(device.getState().upcomingTests).toMatchObject([details])
  })
})
