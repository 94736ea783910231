import { screen } from '@testing-library/react-native'
import { range } from 'es-toolkit'

import { addMockTest, completeTopicsOn } from '../support/arrangeAccount'
import {
  doubleTapButton,
  getButton,
  getCheckbox,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions'
import { openMockTests } from '../support/openScreens'
import { renderSignedInApp } from '../support/renderApp'
import type { RenderOptions } from '../support/renderApp'
import { IMPULSE } from '../support/topics'

async function renderMockTests(arrange?: RenderOptions['arrange']) {
  await renderSignedInApp({ arrange })
  await openMockTests()
}

it('invites the first test when there is none', async () => {
  await renderMockTests()

  expect(screen.getByText('Add your first mock test')).toBeOnTheScreen()
})

it('shows no weak areas while nothing is recorded', async () => {
  await renderMockTests()

  expect(screen.queryByRole('heading', { name: 'Weak areas' })).not.toBeOnTheScreen()
})

it('lists unstarted chapters as weak areas without a mock test', async () => {
  await renderMockTests((device) => completeTopicsOn(device, '2027-01-09', [IMPULSE]))

  expect(screen.getAllByText(/ · 0% complete$/)).toHaveLength(5)
})

it('shows the smallest percentile as a decimal', async () => {
  await renderMockTests((device) => addMockTest(device, { percentile: 0.0000001 }))

  expect(getButton(/^Full test 1.*0\.0000001 percentile/)).toBeOnTheScreen()
})

it('saves one test on a double tap', async () => {
  await renderMockTests()
  await pressButton('Add test')
  await typeText('Name', 'Full test 1')
  await typeText('Total score', '480')

  await doubleTapButton('Save test')

  expect(screen.getAllByRole('button', { name: /^Full test 1/ })).toHaveLength(1)
})

it('explains that the trend needs a second test', async () => {
  await renderMockTests((device) => addMockTest(device))

  expect(screen.getByText('Your score trend appears after your second test.')).toBeOnTheScreen()
  expect(screen.queryByRole('img', { name: /^Score trend/ })).not.toBeOnTheScreen()
})

it('reaches the oldest test of a long list', async () => {
  await renderMockTests(async (device) => {
    for (const day of range(1, 9)) {
      await addMockTest(device, { name: `Full test ${day}`, takenOn: `2027-01-0${day}` })
    }
  })

  await pressButton('Show earlier tests')

  expect(getButton(/^Full test 1/)).toBeOnTheScreen()
})

it('does not report blank unattempted counts as 0', async () => {
  const subjects = [{ subjectId: 'physics', correct: 22, incorrect: 14, unattempted: null }]
  await renderMockTests((device) => addMockTest(device, { name: 'Full test 1', subjects }))

  await pressButton(/^Full test 1/)

  expect(screen.getByText('Not entered')).toBeOnTheScreen()
  expect(screen.getByText('22 correct · 14 incorrect')).toBeOnTheScreen()
})

it('keeps a saved score while its answers are edited', async () => {
  const subjects = [{ subjectId: 'physics', correct: 14, incorrect: 10, unattempted: 6 }]
  await renderMockTests((device) =>
    addMockTest(device, { name: 'Part test 1', score: 46, maxScore: 120, subjects }),
  )
  await pressButton(/^Part test 1/)
  await pressButton('Edit test')

  await typeText('Physics unattempted', '')

  expect(screen.getByLabelText('Total score')).toHaveDisplayValue('46')
})

it('compares a full test with the last full test, not a part test between them', async () => {
  await renderMockTests(async (device) => {
    await addMockTest(device, { takenOn: '2027-01-01', score: 455 })
    await addMockTest(device, { takenOn: '2027-01-04', score: 130, maxScore: 180 })
    await addMockTest(device, { takenOn: '2027-01-08', score: 501 })
  })

  expect(screen.getByText('Up 46 marks')).toBeOnTheScreen()
})

describe('with two tests', () => {
  beforeEach(() =>
    renderMockTests(async (device) => {
      await addMockTest(device, { name: 'Full test 1', takenOn: '2027-01-01', score: 480 })
      await addMockTest(device, {
        name: 'Full test 2',
        takenOn: '2027-01-08',
        score: 512,
        subjects: [{ subjectId: 'chemistry', correct: 20, incorrect: 18, unattempted: 7 }],
        weakChapterIds: ['chemistry-equilibrium'],
      })
    }),
  )

  it('gives the trend a text alternative', () => {
    const name = 'Score trend. Full test 1: 480 of 720. Full test 2: 512 of 720'

    expect(screen.getByRole('img', { name })).toBeOnTheScreen()
  })

  it('shows the change since the last test', () => {
    expect(screen.getByText('Up 32 marks')).toBeOnTheScreen()
  })

  it('turns a weak area into a task with one tap', async () => {
    await pressButton('Plan Chemistry')

    await pressControl('tab', 'Home')
    expect(getCheckbox('Practise Chemistry questions')).toBeOnTheScreen()
  })

  describe('the detail of a test', () => {
    beforeEach(() => pressButton(/^Full test 2/))

    it('shows the marks lost to wrong and to unattempted questions', () => {
      expect(screen.getByLabelText('90 marks')).toBeOnTheScreen()
      expect(screen.getByLabelText('28 marks')).toBeOnTheScreen()
    })

    it('says when the answers cover only part of the test', () => {
      expect(
        screen.getByText(/cover 45 questions, worth 180 marks. Edit the test to add/),
      ).toBeOnTheScreen()
    })

    it('names the test that it is compared with', () => {
      expect(screen.getByText('Compared with 480 of 720 in Full test 1')).toBeOnTheScreen()
    })

    it('offers a task for each weak chapter', () => {
      expect(getButton('Plan Equilibrium')).toBeOnTheScreen()
    })

    it('passes an edit on to the list', async () => {
      await pressButton('Edit test')
      await typeText('Total score', '470')
      await pressButton('Save test')

      await pressButton('Back')

      expect(screen.getByText('Down 10 marks')).toBeOnTheScreen()
    })

    it('returns to the list once the test is deleted', async () => {
      await pressButton('Delete test')

      expect(getButton(/^Full test/)).toHaveAccessibleName(/^Full test 1/)
    })
  })
})
