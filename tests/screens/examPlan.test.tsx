import { fireEvent, screen } from '@testing-library/react-native'

import { saveSetting } from '../../src/state/profileActions'
import { recordPriorStudy } from '../../src/state/topicActions'
import { TOPICS } from '../../src/syllabus/syllabus'
import { getHeading, pickDateTime, pressButton, resumeApp } from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import type { RenderOptions } from '../support/renderApp'
import type { TestDevice } from '../support/testDevice'

async function renderExamPlan(arrange?: RenderOptions['arrange']) {
  const services = await renderSignedInApp({ arrange })
  await pressButton(/113 days to go/)
  return services
}

function recordFirstTopics({ account }: TestDevice, topicCount: number) {
  return recordPriorStudy(account, TOPICS.slice(0, topicCount))
}

it('states the pace that finishes before the final round', async () => {
  await renderExamPlan((device) => recordFirstTopics(device, 450))

  expect(getHeading('Aim for 2 topics a day')).toBeOnTheScreen()
})

it('offers the first steps when nothing is completed', async () => {
  await renderExamPlan()

  await pressButton(/^Already studied/)

  expect(getHeading('Already studied')).toBeOnTheScreen()
})

it('says how much of the syllabus a 30-minute goal covers', async () => {
  await renderExamPlan(({ account }) => saveSetting(account, { name: 'dailyGoalMin', value: 30 }))

  expect(getHeading(/^Syllabus can reach [1-9]%$/)).toBeOnTheScreen()
})

it('offers Already studied when the goal cannot cover the syllabus', async () => {
  await renderExamPlan(async (device) => {
    await recordFirstTopics(device, 5)
    await saveSetting(device.account, { name: 'dailyGoalMin', value: 30 })
  })

  await pressButton(/^Already studied/)

  expect(getHeading('Already studied')).toBeOnTheScreen()
})

it('turns to revision when everything is completed', async () => {
  await renderExamPlan(({ account }) => recordPriorStudy(account, TOPICS))

  expect(getHeading('Syllabus done, now revise')).toBeOnTheScreen()
})

it('gives no second round length beside a shortfall', async () => {
  await renderExamPlan(async (device) => {
    await recordFirstTopics(device, 300)
    await saveSetting(device.account, { name: 'dailyRevisionLimitMin', value: 20 })
  })

  expect(screen.getAllByText(/round (takes|needs)/)).toHaveLength(1)
})

it('disables the step below the lowest limit', async () => {
  await renderExamPlan(({ account }) =>
    saveSetting(account, { name: 'dailyRevisionLimitMin', value: 20 }),
  )

  await pressButton('Daily revision limit')

  expect(screen.getByRole('button', { name: /minutes less$/ })).toBeDisabled()
})

it('raises a limit that is too low for the final round to one that fits', async () => {
  await renderExamPlan(async (device) => {
    await recordFirstTopics(device, 300)
    await saveSetting(device.account, { name: 'dailyRevisionLimitMin', value: 20 })
  })

  await pressButton(/^Raise my limit to/)

  expect(screen.queryByText(/final round needs/)).not.toBeOnTheScreen()
})

it('plans again at once for a new daily limit', async () => {
  await renderExamPlan((device) => recordFirstTopics(device, 5))
  await pressButton('Daily revision limit')

  await fireEvent.changeText(screen.getByDisplayValue('3 h'), '20')
  await pressButton('Save')

  expect(screen.getByText('One full round takes 3 days at your 20 min limit.')).toBeOnTheScreen()
})

it('shows a final round of one day when the exam is tomorrow', async () => {
  const services = await renderExamPlan((device) => recordFirstTopics(device, 300))

  await resumeApp(services, '2027-05-01')

  expect(screen.getByText('Final round · 1 day left')).toBeOnTheScreen()
  expect(screen.getByText('Your oldest topics come first')).toBeOnTheScreen()
})

it('wishes the student well on exam day', async () => {
  const services = await renderExamPlan()

  await resumeApp(services, '2027-05-02')

  expect(getHeading('It’s exam day. All the best!')).toBeOnTheScreen()
})

describe('after the exam date', () => {
  beforeEach(async () => resumeApp(await renderExamPlan(), '2027-05-03'))

  it('asks for a new date', () => {
    expect(getHeading('Exam day passed — update date')).toBeOnTheScreen()
  })

  it('plans again at once when the date is moved', async () => {
    await pressButton('Pick a new date')
    await pickDateTime('Exam date', '2027-08-11T12:00')
    await pressButton('Save')

    expect(screen.getByText('Until final round · 40 days')).toBeOnTheScreen()
    expect(screen.getByText('Final round · 60 days')).toBeOnTheScreen()
  })
})
