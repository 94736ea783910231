import { screen, userEvent } from '@testing-library/react-native'
import { without } from 'es-toolkit'
import { impactAsync } from 'expo-haptics'

import { completeRevisions } from '../../src/state/revisionActions'
import { completeTopics } from '../../src/state/topicActions'
import { getChapter, TOPICS } from '../../src/syllabus/syllabus'
import { completeTopicsOn, runOnDate } from '../support/arrangeAccount'
import { allowConsoleMessage } from '../support/consoleGuard'
import {
  getButton,
  getCheckbox,
  listAnnouncements,
  pressButton,
  pressControl,
} from '../support/interactions'
import { openLawsOfMotionChapter } from '../support/openScreens'
import { renderSignedInApp } from '../support/renderApp'
import type { RenderOptions } from '../support/renderApp'
import { BUFFER_SOLUTIONS, IMPULSE } from '../support/topics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}))

const LAWS_OF_MOTION = getChapter('physics-laws-of-motion')

async function renderChapter(options?: RenderOptions) {
  const services = await renderSignedInApp(options)
  await openLawsOfMotionChapter()
  return services
}

it('opens a topic on a long press, without ticking it', async () => {
  await renderChapter()

  await userEvent.longPress(getCheckbox('Impulse'))

  expect(await screen.findByRole('heading', { name: 'Impulse' })).toBeOnTheScreen()
  expect(getCheckbox('Mark completed')).not.toBeChecked()
})

it('announces a tick with its XP and its first revision', async () => {
  await renderChapter()

  await pressControl('checkbox', 'Impulse')

  expect(listAnnouncements()).toContain('Impulse. Completed · +10 XP · revise\u00A0tomorrow')
})

it('plays one light haptic on a tick', async () => {
  await renderChapter()
  jest.mocked(impactAsync).mockClear()

  await pressControl('checkbox', 'Impulse')

  expect(jest.mocked(impactAsync).mock.calls).toEqual([['light']])
})

it('takes a tick back on Undo', async () => {
  await renderChapter()
  await pressControl('checkbox', 'Impulse')

  await pressButton('Undo')

  expect(getCheckbox('Impulse')).not.toBeChecked()
})

it('leaves a topic unticked, and says why, when the write fails', async () => {
  allowConsoleMessage(/disk is full/)
  const { databaseFiles } = await renderChapter()
  databaseFiles.isDiskFull = true

  await pressControl('checkbox', 'Impulse')

  expect(getCheckbox('Impulse')).not.toBeChecked()
  expect(screen.getByRole('alert', { name: /^That could not be saved/ })).toBeOnTheScreen()
})

describe('unticking a topic that is due on 15 January', () => {
  beforeEach(async () => {
    await renderChapter({
      async arrange(device) {
        await completeTopicsOn(device, '2027-01-07', [IMPULSE])
        await runOnDate(device, '2027-01-08', () => completeRevisions(device.account, [IMPULSE]))
      },
    })
    await pressControl('checkbox', 'Impulse')
  })

  it('clears its schedule', () => {
    expect(getButton('Impulse 45 min')).toBeOnTheScreen()
  })

  it('restores its schedule on Undo', async () => {
    await pressButton('Undo')

    expect(getButton(/^Impulse.*Revise 15 Jan/)).toBeOnTheScreen()
  })
})

it('ticks the whole chapter at once', async () => {
  await renderChapter()

  await pressButton('Chapter actions')
  await pressButton(/Tick the whole chapter/)

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(10)
})

it('revises the whole chapter at once', async () => {
  await renderChapter({
    arrange: (device) => completeTopicsOn(device, '2027-01-08', LAWS_OF_MOTION.topics),
  })

  await pressButton('Chapter actions')
  await pressButton(/I revised the whole chapter/)

  expect(screen.getAllByRole('button', { name: /Revise 16 Jan/ })).toHaveLength(10)
})

it('labels prior study as Studied earlier', async () => {
  await renderChapter()

  await pressButton('Chapter actions')
  await pressButton(/I studied this earlier/)

  expect(screen.getAllByRole('button', { name: /Studied earlier/ })).toHaveLength(10)
})

it('celebrates the tick that reaches a new level', async () => {
  await renderChapter({ arrange: ({ account }) => completeTopics(account, TOPICS.slice(0, 9)) })

  await pressControl('checkbox', 'Impulse')

  expect(screen.getByText('You reached level 2')).toBeOnTheScreen()
})

it('celebrates the tick that completes the chapter', async () => {
  // The topic from another chapter reaches level 2 beforehand, since a new level takes precedence.
  const topics = [...without(LAWS_OF_MOTION.topics, IMPULSE), BUFFER_SOLUTIONS]
  await renderChapter({ arrange: ({ account }) => completeTopics(account, topics) })

  await pressControl('checkbox', 'Impulse')

  expect(screen.getByText('Chapter complete')).toBeOnTheScreen()
})

it('shows how often recent papers asked the chapter', async () => {
  await renderChapter()

  expect(screen.getByText(/questions a paper in recent years/)).toBeOnTheScreen()
})
