import { screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'

import { createMockTestValues } from '../../src/mockTests/mockTestForm'
import { MockTestSheet } from '../../src/mockTests/MockTestSheet'
import { getButton, pressButton, pressControl, typeText } from '../support/interactions'
import { renderComponent } from '../support/renderApp'

const onSave = jest.fn()

beforeEach(async () => {
  onSave.mockReset().mockResolvedValue(true)
  await renderComponent(
    <MockTestSheet
      title="Add mock test"
      initialValues={{ ...createMockTestValues('2027-01-09', []), name: 'Full test 1' }}
      today="2027-01-09"
      onSave={onSave}
      onClose={noop}
    />,
  )
  await typeText('Total score', '480')
})

it.each([
  ['Name', '', 'Give the test a name.'],
  ['Total score', '-4', 'Enter a whole number between 0 and 720.'],
  ['Percentile (optional)', '100.1', 'Enter a percentile between 0 and 100, like 94.2.'],
  ['Physics correct', '-1', 'Enter a whole number between 0 and 500.'],
])('refuses the %s "%s" and keeps what was typed', async (label, text, message) => {
  await typeText(label, text)

  await pressButton('Save test')

  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text)
  expect(onSave).not.toHaveBeenCalled()
})

it('clears the error on the score when the maximum is corrected', async () => {
  await typeText('Maximum score', '72')
  await pressButton('Save test')

  await typeText('Maximum score', '720')

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
})

it('reads a percentile with a decimal comma', async () => {
  await typeText('Percentile (optional)', '98,5')

  await pressButton('Save test')

  expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ percentile: 98.5 }))
})

it('offers the +4/−1 total of the counts', async () => {
  await typeText('Physics correct', '30')
  await typeText('Physics incorrect', '10')

  await pressButton('Use 110')

  expect(screen.getByLabelText('Total score')).toHaveDisplayValue('110')
})

it('fills in the maximum when Unattempted follows an accepted total', async () => {
  await typeText('Physics correct', '30')
  await pressButton('Use 120')

  await typeText('Physics unattempted', '15')

  expect(screen.getByLabelText('Maximum score')).toHaveDisplayValue('180')
})

it('sets the maximum of a part test from its counts', async () => {
  await typeText('Physics correct', '14')
  await typeText('Physics incorrect', '10')
  await typeText('Physics unattempted', '6')

  await pressButton('Use 46/120')

  expect(screen.getByLabelText('Maximum score')).toHaveDisplayValue('120')
})

describe('counts typed while the score is blank', () => {
  beforeEach(async () => {
    await typeText('Total score', '')
    await typeText('Physics correct', '33')
    await typeText('Physics incorrect', '7')
    await typeText('Physics unattempted', '5')
  })

  it('fill in the score and the maximum', async () => {
    await pressButton('Save test')

    expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ score: 125, maxScore: 180 }))
  })

  it('fill in no score for one subject without its unattempted count', async () => {
    await typeText('Physics unattempted', '')

    expect(screen.getByLabelText('Total score')).toHaveDisplayValue('')
  })

  it('keep their maximum beside a score with bonus marks', async () => {
    await typeText('Total score', '129')

    expect(screen.getByLabelText('Maximum score')).toHaveDisplayValue('180')
  })

  it('raise the maximum again after the score is erased digit by digit', async () => {
    await typeText('Total score', '12')
    await typeText('Total score', '')

    await typeText('Physics unattempted', '10')

    expect(screen.getByLabelText('Maximum score')).toHaveDisplayValue('200')
  })

  it('leave a total for the whole test out of 720', async () => {
    await typeText('Total score', '170')

    await pressButton('Save test')

    expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ score: 170, maxScore: 720 }))
  })

  it('leave the score free to be cleared and retyped', async () => {
    await typeText('Total score', '')

    expect(screen.getByLabelText('Total score')).toHaveDisplayValue('')
  })
})

it('keeps a typed score that the running total passes through', async () => {
  await typeText('Physics correct', '120')
  await typeText('Physics unattempted', '0')
  await typeText('Physics incorrect', '40')

  await pressButton('Save test')

  expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ score: 480, maxScore: 720 }))
})

it('accepts a score that differs from the counts', async () => {
  await typeText('Physics correct', '30')

  await pressButton('Save test')

  expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ score: 480 }))
})

it('offers 0, and says why, when the counts total below zero', async () => {
  await typeText('Physics incorrect', '10')

  expect(getButton('Use 0')).toBeOnTheScreen()
  expect(screen.getByText(/Scores here start at 0/)).toBeOnTheScreen()
})

it('saves Biology as one section', async () => {
  await pressButton('My test has one Biology section')
  await typeText('Biology correct', '70')

  await pressButton('Save test')

  const subjects = [{ subjectId: 'biology', correct: 70, incorrect: 0, unattempted: null }]
  expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ subjects }))
})

it('adds Botany and Zoology when Biology becomes one section', async () => {
  await typeText('Botany correct', '36')
  await typeText('Zoology correct', '35')

  await pressButton('My test has one Biology section')

  expect(screen.getByLabelText('Biology correct')).toHaveDisplayValue('71')
})

it('refuses an invalid Botany count after Biology becomes one section', async () => {
  await typeText('Botany correct', '3x')
  await typeText('Zoology correct', '35')
  await pressButton('My test has one Biology section')

  await pressButton('Save test')

  expect(screen.getByText('Enter a whole number between 0 and 500.')).toBeOnTheScreen()
})

describe('Biology counts that are split', () => {
  beforeEach(async () => {
    await pressButton('My test has one Biology section')
    await typeText('Biology correct', '70')
    await pressButton('Split Biology into Botany and Zoology')
  })

  it('are reported as no longer counted', () => {
    expect(screen.getByText(/^Biology now counts as empty/)).toBeOnTheScreen()
  })

  it('return with the single section', async () => {
    await pressButton('My test has one Biology section')

    expect(screen.getByLabelText('Biology correct')).toHaveDisplayValue('70')
  })
})

it('saves the chapters that cost marks', async () => {
  await pressButton('Add weak chapters')
  await pressButton(/^Chemistry/)
  await pressControl('checkbox', 'Equilibrium')

  await pressButton('Save test')

  const weakChapterIds = ['chemistry-equilibrium']
  expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ weakChapterIds }))
})
