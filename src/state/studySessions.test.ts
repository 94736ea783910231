import { beforeEach, expect, it } from 'vitest'

import { undoLastAction } from '../../tests/support/arrangeAccount'
import { readRecords } from '../../tests/support/deviceState'
import { createSession } from '../../tests/support/studyBuilders'
import type { TestDevice } from '../../tests/support/testDevice'
import { startDevice } from '../../tests/support/vitestDevice'
import { selectMinutesToday } from './selectors'
import { deleteStudySession, saveStudySession } from './studyActions'

const session = { id: 'session-1', ...createSession('2027-01-09', 60) }
let device: TestDevice

beforeEach(async () => {
  device = await startDevice()
  await saveStudySession(device.account, session)
})

it('counts the minutes of a double tap once', async () => {
  await saveStudySession(device.account, session)

  expect(selectMinutesToday(device.getState())).toBe(60)
})

it('removes a new session on Undo after a double tap', async () => {
  await saveStudySession(device.account, session)

  await undoLastAction(device)

  expect(selectMinutesToday(device.getState())).toBe(0)
})

it('names the date of time that is saved for an earlier day', async () => {
  await saveStudySession(device.account, { ...session, recordedOn: '2027-01-07' })

  expect(device.getState().snackbar.detail).toBe('1 h saved for Thu 7 Jan')
})

it('moves the minutes with the session to an earlier date', async () => {
  await saveStudySession(device.account, { ...session, recordedOn: '2027-01-07' })

  expect([...device.getState().studyMinutesByDate]).toEqual([['2027-01-07', 60]])
})

it('restores the minutes when an edit is undone', async () => {
  await saveStudySession(device.account, { ...session, minutes: 30 })

  await undoLastAction(device)

  expect(selectMinutesToday(device.getState())).toBe(60)
})

it('removes the minutes of a deleted session', async () => {
  await deleteStudySession(device.account, session.id)

  expect(selectMinutesToday(device.getState())).toBe(0)
})

it('names a deleted session in the snackbar', async () => {
  await deleteStudySession(device.account, session.id)

  expect(device.getState().snackbar).toMatchObject({
    title: 'General study',
    detail: '1 h deleted',
  })
})

it('restores a deleted session on Undo after a double tap', async () => {
  await deleteStudySession(device.account, session.id)
  await deleteStudySession(device.account, session.id)

  await undoLastAction(device)

  expect(await readRecords(device, 'study_session')).toMatchObject([{ data: { minutes: 60 } }])
  expect(selectMinutesToday(device.getState())).toBe(60)
})
