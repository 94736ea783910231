import { screen, isHiddenFromAccessibility } from '@testing-library/react-native'
import { noop } from 'es-toolkit'

import { startTimer } from '../../src/state/studyActions'
import {
  addMockTest,
  addStudySession,
  addTask,
  addUploadedPhoto,
  addUpcomingTest,
  completeTopicsOn,
} from '../support/arrangeAccount'
import { pressButton, pressControl } from '../support/interactions'
import { openImpulseTopic, openLawsOfMotionChapter, openMockTests } from '../support/openScreens'
import { renderSignedInApp } from '../support/renderApp'
import type { TestDevice } from '../support/testDevice'
import { BUFFER_SOLUTIONS, DNA_REPLICATION, IMPULSE } from '../support/topics'

async function seedAllFeatures(device: TestDevice) {
  await completeTopicsOn(device, '2027-01-05', [IMPULSE, BUFFER_SOLUTIONS])
  await addStudySession(device, '2027-01-08', 30, IMPULSE)
  await addStudySession(device, '2027-01-09', 30, IMPULSE)
  await addTask(device, { title: 'Read NCERT', topicId: DNA_REPLICATION.id, dueTime: '18:00' })
  await addMockTest(device)
  await addUpcomingTest(device, '2027-01-15')
  await addUploadedPhoto(device, IMPULSE)
  await startTimer(device.account, null)
}

function listControls() {
  return screen.container.queryAll(
    (element) => element.props.onClick && !isHiddenFromAccessibility(element),
  )
}

it.each([
  ['Home', noop],
  ['Syllabus', () => pressControl('tab', 'Syllabus')],
  ['Chapter', openLawsOfMotionChapter],
  ['Topic', openImpulseTopic],
  ['Revisions', () => pressControl('tab', 'Revisions')],
  ['Planner', () => pressControl('tab', 'Planner')],
  ['the task form', () => pressButton(/^Read NCERT/)],
  ['Analytics', () => pressControl('tab', 'Progress')],
  ['Mock tests', openMockTests],
  ['Exam plan', () => pressButton(/days to go/)],
  ['Settings', () => pressButton('Settings')],
])('gives every control on %s a role and a name', async (_screenName, openScreen) => {
  await renderSignedInApp({ arrange: seedAllFeatures })

  await openScreen()

  const namedControls = screen.getAllByRole(/^(button|checkbox|link|radio|tab)$/, { name: /\w/ })
  const unnamedControls = listControls().filter((control) => !namedControls.includes(control))
  expect(unnamedControls).toEqual([])
  expect(listControls()).toHaveLength(namedControls.length)
})
