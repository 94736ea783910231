import { screen } from '@testing-library/react-native'

import { completeTopics } from '../../src/state/topicActions'
import { getChapter } from '../../src/syllabus/syllabus'
import { addMockTest, addUpcomingTest } from '../support/arrangeAccount'
import {
  getButton,
  getHeading,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions'
import { openMockTests } from '../support/openScreens'
import { renderSignedInApp } from '../support/renderApp'
import { IMPULSE } from '../support/topics'

describe('adding an upcoming test', () => {
  beforeEach(async () => {
    await renderSignedInApp()
    await pressButton(/days to go/)
    await pressButton(/^Add upcoming test/)
    await typeText('Name', 'Part test 2')
  })

  it('lists it with its date and chapters', async () => {
    await pickDateTime('Date', '2027-01-31T12:00')
    await pressControl('checkbox', 'All of Physics')

    await pressButton('Save test')

    expect(getButton(/Part test 2 Sun 31 Jan · 15 chapters/)).toBeOnTheScreen()
  })

  it('reopens on the class of its chapters', async () => {
    await pressControl('radio', 'Class 12')
    await pressControl('checkbox', 'All of Physics')
    await pressButton('Save test')
    await pressButton(/Part test 2/)

    await pressButton('Edit test')

    expect(screen.getByRole('radio', { name: 'Class 12' })).toBeChecked()
  })

  it('picks both classes with Full syllabus', async () => {
    await pressButton('Full syllabus')

    await pressControl('radio', 'Class 12')

    expect(screen.getByRole('checkbox', { name: 'All of Class 12' })).toBeChecked()
  })

  it('needs a chapter', async () => {
    await pressButton('Save test')

    expect(screen.getByRole('alert', { name: /Pick at least one chapter/ })).toBeOnTheScreen()
  })
})

describe('a test in 6 days', () => {
  beforeEach(() =>
    renderSignedInApp({
      async arrange(device) {
        await addUpcomingTest(device, '2027-01-15')
        await completeTopics(device.account, [IMPULSE])
      },
    }),
  )

  it('shows its readiness on Home', () => {
    expect(getButton(/Part test 1 In 6 days · 1 of 10 topics ready/)).toBeOnTheScreen()
  })

  it('follows a finished revision list', async () => {
    await pressControl('tab', 'Revisions')

    expect(getButton(/Part test 1.*1 of 10 topics ready/)).toBeOnTheScreen()
  })

  it('opens its readiness by chapter', async () => {
    await pressButton(/Part test 1/)

    expect(getButton(/Laws of Motion Physics · 1 of 10 ready/)).toBeOnTheScreen()
  })

  it('lists only the unready topics under a chapter', async () => {
    await pressButton(/Part test 1/)

    await pressButton(/^Laws of Motion/)

    expect(screen.getAllByRole('button', { name: /To study/ })).toHaveLength(9)
    expect(screen.queryByRole('button', { name: /^Impulse/ })).not.toBeOnTheScreen()
  })

  it('can be moved', async () => {
    await pressButton(/Part test 1/)
    await pressButton('Edit test')

    await pickDateTime('Date', '2027-01-17T12:00')
    await pressButton('Save test')

    expect(screen.getByText('In 8 days · Sun 17 Jan')).toBeOnTheScreen()
  })

  it('returns to Home once it is deleted', async () => {
    await pressButton(/Part test 1/)

    await pressButton('Delete test')

    expect(getHeading('Hi, Aspirant')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Part test 1/ })).not.toBeOnTheScreen()
  })
})

describe('adding the score of a past test from Home', () => {
  beforeEach(async () => {
    await renderSignedInApp({ arrange: (device) => addUpcomingTest(device, '2027-01-08') })
    await pressButton('Add score')
    await typeText('Total score', '512')
  })

  it('opens the result', async () => {
    await pressButton('Save test')

    expect(screen.getByLabelText('512 of 720')).toBeOnTheScreen()
  })

  it('ends the request for the score', async () => {
    await pressButton('Save test')

    await pressButton('Back')

    expect(screen.queryByText('How was Part test 1?')).not.toBeOnTheScreen()
  })

  it('offers the chapters of that test as weak chapters', async () => {
    await pressButton('Add weak chapters')
    await pressControl('checkbox', 'Laws of Motion')

    await pressButton('Save test')

    expect(getButton('Plan Laws of Motion')).toBeOnTheScreen()
  })
})

describe('a mock test added on the day of a planned test', () => {
  beforeEach(async () => {
    await renderSignedInApp({ arrange: (device) => addUpcomingTest(device, '2027-01-09') })
    await openMockTests()
    await pressButton('Add test')
    await typeText('Total score', '512')
  })

  it('is taken as its result', async () => {
    await pressButton('Save test')

    expect(screen.queryByText(/topics ready/)).not.toBeOnTheScreen()
  })

  it('leaves it planned when given another name', async () => {
    await typeText('Name', 'Physics quiz')

    await pressButton('Save test')

    expect(screen.getByText(/topics ready/)).toBeOnTheScreen()
  })
})

it('says from when a revision counts for a distant test', async () => {
  await renderSignedInApp({
    async arrange(device) {
      await addUpcomingTest(device, '2027-01-31')
      await completeTopics(device.account, [IMPULSE])
    },
  })
  await pressButton(/Part test 1/)

  await pressButton(/^Laws of Motion/)

  expect(getButton(/^Impulse Revise from 21 Jan/)).toBeOnTheScreen()
})

it('opens a chapter whose topics are all ready', async () => {
  await renderSignedInApp({
    async arrange(device) {
      await addUpcomingTest(device, '2027-01-15')
      await completeTopics(device.account, getChapter(IMPULSE.chapterId).topics)
    },
  })
  await pressButton(/Part test 1/)

  await pressButton(/Laws of Motion/)

  expect(getHeading('Laws of Motion')).toBeOnTheScreen()
})

it('shows the result that a test is renamed to match', async () => {
  await renderSignedInApp({
    async arrange(device) {
      await addUpcomingTest(device, '2027-01-08')
      await addMockTest(device, { name: 'Unit test', takenOn: '2027-01-08', score: 512 })
    },
  })
  await pressButton(/^How was Part test 1/)
  await pressButton('Edit test')

  await typeText('Name', 'Unit test')
  await pressButton('Save test')

  expect(screen.getByLabelText('512 of 720')).toBeOnTheScreen()
})

describe('a test whose date has passed', () => {
  beforeEach(async () => {
    await renderSignedInApp({ arrange: (device) => addUpcomingTest(device, '2027-01-08') })
    await pressButton(/^How was Part test 1/)
  })

  async function saveScore() {
    await pressButton('Add score')
    await typeText('Total score', '512')
    await pressButton('Save test')
  }

  it('shows no readiness', () => {
    expect(screen.queryByText(/ready/)).not.toBeOnTheScreen()
  })

  it('is replaced by its result', async () => {
    await saveScore()

    expect(screen.getByLabelText('512 of 720')).toBeOnTheScreen()
  })

  it('returns without the form when its result is undone', async () => {
    await saveScore()

    await pressButton('Undo')

    expect(screen.queryByLabelText('Total score')).not.toBeOnTheScreen()
  })

  it('says that it remains when its result is deleted', async () => {
    await saveScore()

    await pressButton('Delete test')

    expect(screen.getByText('Score deleted. The test stays in your plan.')).toBeOnTheScreen()
  })

  it('can be renamed', async () => {
    await pressButton('Edit test')

    await typeText('Name', 'Part test 2')
    await pressButton('Save test')

    expect(getHeading('Part test 2')).toBeOnTheScreen()
  })

  it('can be moved to next week', async () => {
    await pressButton('Take it on a later date')

    await pressButton('Save test')

    expect(screen.getByText('In 7 days · Sat 16 Jan')).toBeOnTheScreen()
  })

  it('can be removed without a score', async () => {
    await pressButton('Remove it from my list')

    expect(getHeading('Hi, Aspirant')).toBeOnTheScreen()
    expect(screen.queryByText('How was Part test 1?')).not.toBeOnTheScreen()
  })
})
