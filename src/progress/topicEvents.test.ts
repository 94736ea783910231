import { describe, expect, it } from 'vitest'

import {
  createClearEvent,
  createCompleteEvent,
  createImportEvent,
  createInitialState,
  createRescheduleEvent,
  createResetEvent,
  createReviseEvent,
} from './topicEvents'

const SCHEDULE = { today: '2027-03-01', intervals: [1, 7, 30] }
const INITIAL_STATE = createInitialState('physics-laws-of-motion-impulse')
const DUE_STATE = {
  ...INITIAL_STATE,
  completedOn: '2027-02-01',
  stage: 1,
  sequence: 2,
  nextReviewOn: '2027-03-01',
}

describe('createCompleteEvent', () => {
  it('schedules stage 0 after the first interval', () => {
    expect(createCompleteEvent(INITIAL_STATE, SCHEDULE)).toEqual({
      topicId: 'physics-laws-of-motion-impulse',
      action: 'complete',
      recordedOn: '2027-03-01',
      completedOn: '2027-03-01',
      cycleIndex: 0,
      stage: 0,
      sequence: 1,
      nextReviewOn: '2027-03-02',
    })
  })
})

describe('createImportEvent', () => {
  it('has no completion date and no due date', () => {
    const event = createImportEvent(INITIAL_STATE, '2027-03-01')

    expect(event).toMatchObject({ completedOn: null, nextReviewOn: null })
  })
})

describe('createReviseEvent', () => {
  it.each([
    [0, 1, '2027-03-08'],
    [1, 2, '2027-03-31'],
    [2, 3, null],
    [5, 6, null],
  ])('advances stage %i to stage %i, due %s', (previousStage, stage, nextReviewOn) => {
    const event = createReviseEvent({ ...DUE_STATE, stage: previousStage }, SCHEDULE)

    expect(event).toMatchObject({ stage, nextReviewOn })
  })

  it('counts the interval from today when the revision is late', () => {
    const event = createReviseEvent({ ...DUE_STATE, nextReviewOn: '2027-02-09' }, SCHEDULE)

    expect(event.nextReviewOn).toBe('2027-03-31')
  })

  it('starts no schedule for a topic without a due date', () => {
    const event = createReviseEvent({ ...DUE_STATE, nextReviewOn: null }, SCHEDULE)

    expect(event.nextReviewOn).toBeNull()
  })
})

describe('createRescheduleEvent', () => {
  it('changes the due date and keeps the stage', () => {
    const event = createRescheduleEvent(DUE_STATE, '2027-03-01', '2027-03-04')

    expect(event).toMatchObject({ stage: 1, sequence: 3, nextReviewOn: '2027-03-04' })
  })
})

describe('createResetEvent', () => {
  it('starts a new cycle at stage 0', () => {
    const event = createResetEvent(DUE_STATE, SCHEDULE)

    expect(event).toMatchObject({ cycleIndex: 1, stage: 0, nextReviewOn: '2027-03-02' })
  })

  it('keeps the completion date', () => {
    expect(createResetEvent(DUE_STATE, SCHEDULE).completedOn).toBe('2027-02-01')
  })
})

describe('createClearEvent', () => {
  it('starts a new cycle without dates', () => {
    const event = createClearEvent(DUE_STATE, '2027-03-01')

    expect(event).toMatchObject({ cycleIndex: 1, stage: 0, completedOn: null, nextReviewOn: null })
  })
})
