import { startTimer } from '../../src/state/studyActions'
import { completeTopics } from '../../src/state/topicActions'
import { getChapter, TOPICS } from '../../src/syllabus/syllabus'
import { AppText } from '../../src/ui/AppText'
import { completeTopicsOn } from '../support/arrangeAccount'
import { advanceTimers, pressButton, pressControl } from '../support/interactions'
import { openLawsOfMotionChapter } from '../support/openScreens'
import { renderSignedInApp } from '../support/renderApp'
import { BUFFER_SOLUTIONS, IMPULSE } from '../support/topics'

// Every row and label ends in `AppText`, so its calls show which parts of the app have rendered.
jest.mock('../../src/ui/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../src/ui/AppText').AppText),
}))

async function listRenderedTexts(action: () => Promise<void>) {
  jest.mocked(AppText).mockClear()
  await action()
  return [...new Set(jest.mocked(AppText).mock.calls.map(([props]) => props.children))]
}

it('renders no other topic or chapter row for a tick and its sync', async () => {
  await renderSignedInApp({
    arrange: ({ account }) =>
      completeTopics(account, getChapter(IMPULSE.chapterId).topics.slice(0, 2)),
  })
  await openLawsOfMotionChapter()

  const texts = await listRenderedTexts(() => pressControl('checkbox', 'Impulse'))

  expect(TOPICS.filter(({ title }) => texts.includes(title))).toEqual([IMPULSE])
  expect(texts).not.toContain('Gravitation')
})

it('renders nothing on another tab for a tick', async () => {
  await renderSignedInApp()
  await openLawsOfMotionChapter()

  const texts = await listRenderedTexts(() => pressControl('checkbox', 'Impulse'))

  expect(texts).not.toContain('Level 1')
})

it('renders no other revision row for Done', async () => {
  await renderSignedInApp({
    arrange: (device) => completeTopicsOn(device, '2027-01-08', [IMPULSE, BUFFER_SOLUTIONS]),
  })
  await pressControl('tab', 'Revisions')

  const texts = await listRenderedTexts(() => pressButton('Done: Impulse'))

  expect(TOPICS.filter(({ title }) => texts.includes(title))).toEqual([IMPULSE])
})

it('renders only the timer bar as the timer counts', async () => {
  const { clock } = await renderSignedInApp({ arrange: ({ account }) => startTimer(account, null) })
  clock.advanceMinutes(1)

  const texts = await listRenderedTexts(() => advanceTimers(1000))

  expect(texts).toEqual(['01:00', 'General study'])
})

it('renders only the dial of a topic as its timer counts', async () => {
  const { clock } = await renderSignedInApp({
    arrange: ({ account }) => startTimer(account, IMPULSE.id),
  })
  await pressButton('Open timer for Impulse')
  clock.advanceMinutes(1)

  const texts = await listRenderedTexts(() => advanceTimers(1000))

  expect(texts).toEqual(['01:00', 'of about 45 min'])
})

it('never renders a fourth suggestion while one is being added', async () => {
  await renderSignedInApp()
  await pressControl('tab', 'Planner')

  const texts = await listRenderedTexts(() => pressButton(`Add ${TOPICS[0].title}`))

  expect(texts).not.toContain(TOPICS[3].title)
})
