import { describe, expect, it } from 'vitest'

import { undoLastAction } from '../../tests/support/arrangeAccount'
import { getXp, readRecords } from '../../tests/support/deviceState'
import type { TestDevice } from '../../tests/support/testDevice'
import { DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import { muteConsole, restartDevice, startDevice } from '../../tests/support/vitestDevice'
import { saveSetting } from './profileActions'
import { selectMinutesToday, selectTimer } from './selectors'
import {
  discardTimer,
  saveStudySession,
  saveTimer,
  setTimerPaused,
  startTimer,
  stopTimer,
} from './studyActions'

/** A device whose timer for Impulse has run for `minutes` since `time` on 9 January. */
async function runTimer(minutes: number, time = '10:00') {
  const device = await startDevice({ time })
  await startTimer(device.account, IMPULSE.id)
  device.services.clock.advanceMinutes(minutes)
  return device
}

async function readSessions(device: TestDevice) {
  return (await readRecords(device, 'study_session')).map(({ id, data }) => ({ id, ...data }))
}

function getMinutesByDate(device: TestDevice) {
  return Object.fromEntries(device.getState().studyMinutesByDate)
}

describe('stopping the timer', () => {
  it('saves one study session on a double tap', async () => {
    const device = await runTimer(45)

    await Promise.all([stopTimer(device.account), stopTimer(device.account)])

    expect(await readSessions(device)).toMatchObject([
      { topicId: IMPULSE.id, minutes: 45, source: 'timer' },
    ])
  })

  it('says that a run under a minute was not saved', async () => {
    const device = await runTimer(0.5)

    await stopTimer(device.account)

    expect(device.getState().snackbar).toMatchObject({
      title: 'Impulse',
      detail: 'Under a minute, so nothing was saved',
    })
  })

  it('leaves out paused time', async () => {
    const { account, services, getState } = await runTimer(20)
    await setTimerPaused(account, true)
    services.clock.advanceMinutes(60)
    await setTimerPaused(account, false)
    services.clock.advanceMinutes(5)

    await stopTimer(account)

    expect(selectMinutesToday(getState())).toBe(25)
  })

  it('continues the same run after Undo', async () => {
    const device = await runTimer(45)
    await stopTimer(device.account)

    await undoLastAction(device)
    device.services.clock.advanceMinutes(15)
    await stopTimer(device.account)

    expect(await readSessions(device)).toMatchObject([{ minutes: 60 }])
  })

  it('keeps the timer when the write fails', async () => {
    const device = await runTimer(45)
    muteConsole('error')
    device.services.databaseFiles.isDiskFull = true

    await stopTimer(device.account)

    expect(selectTimer(device.getState())?.topicId).toBe(IMPULSE.id)
  })
})

it('does not point to the day start setting once it is changed', async () => {
  const device = await runTimer(120, '23:30')
  await saveSetting(device.account, { name: 'dayStartTime', value: '01:00' })

  await stopTimer(device.account)

  expect(device.getState().snackbar?.detail).toBe('2 h saved over 2 days')
})

describe('a run from 23:30 to 00:45', () => {
  it('saves 30 minutes on the first date and 45 on the second', async () => {
    const device = await runTimer(75, '23:30')

    await stopTimer(device.account)

    expect(getMinutesByDate(device)).toEqual({ '2027-01-09': 30, '2027-01-10': 45 })
  })

  it('points to the day start setting', async () => {
    const device = await runTimer(75, '23:30')

    await stopTimer(device.account)

    expect(device.getState().snackbar?.detail).toMatch(/change when your day starts/)
  })

  it('earns 7 XP', async () => {
    const device = await runTimer(75, '23:30')

    await stopTimer(device.account)

    expect(getXp(device)).toBe(7)
  })

  it('counts for the first date when the day starts at 04:00', async () => {
    const device = await runTimer(75, '23:30')
    await saveSetting(device.account, { name: 'dayStartTime', value: '04:00' })

    await stopTimer(device.account)

    expect(getMinutesByDate(device)).toEqual({ '2027-01-09': 75 })
  })
})

describe('closing the app', () => {
  it('keeps the timer running', async () => {
    const device = await restartDevice(await runTimer(45))

    await stopTimer(device.account)

    expect(selectMinutesToday(device.getState())).toBe(45)
  })

  it('leaves one study session of 30 minutes after a stop at 45 and an edit to 30', async () => {
    const device = await restartDevice(await runTimer(45))
    await stopTimer(device.account)
    const [session] = await readSessions(device)

    await saveStudySession(device.account, { ...session!, minutes: 30 })

    expect(await readSessions(device)).toMatchObject([{ minutes: 30 }])
    expect(selectMinutesToday(device.getState())).toBe(30)
  })
})

describe('starting a second timer', () => {
  it('keeps the running timer of the same topic', async () => {
    const device = await runTimer(45)

    await startTimer(device.account, IMPULSE.id)

    expect(selectTimer(device.getState())?.runningSince).toBe(Date.parse('2027-01-09T10:00+05:30'))
  })

  it('saves and replaces the timer of another topic', async () => {
    const device = await runTimer(45)

    await startTimer(device.account, DNA_REPLICATION.id)

    expect(await readSessions(device)).toMatchObject([{ topicId: IMPULSE.id, minutes: 45 }])
    expect(selectTimer(device.getState())?.topicId).toBe(DNA_REPLICATION.id)
  })

  it('restores the replaced timer on Undo', async () => {
    const device = await runTimer(45)
    const previousTimer = selectTimer(device.getState())
    await startTimer(device.account, null)

    await undoLastAction(device)

    expect(selectTimer(device.getState())).toEqual(previousTimer)
  })
})

describe('the 10-hour cap', () => {
  it('saves 599 minutes without confirmation', async () => {
    const device = await runTimer(599)

    await stopTimer(device.account)

    expect(selectMinutesToday(device.getState())).toBe(599)
  })

  it.each([stopTimer, startTimer])(
    'makes %o ask for confirmation instead of saving',
    async (action) => {
      const device = await runTimer(600)

      await action(device.account, null)

      expect(device.getState().timerToConfirm).not.toBeNull()
      expect(await readSessions(device)).toEqual([])
    },
  )

  it.each([600, 90, 1])('saves the %i minutes that the student confirms', async (minutes) => {
    const device = await runTimer(3000)

    await saveTimer(device.account, minutes)

    expect(getMinutesByDate(device)).toEqual({ '2027-01-09': minutes })
  })

  it('restores a discarded timer on Undo', async () => {
    const device = await runTimer(3000)
    await discardTimer(device.account)

    await undoLastAction(device)

    expect(selectTimer(device.getState())).toMatchObject({ topicId: IMPULSE.id })
  })

  it('removes a discarded timer without saving it', async () => {
    const device = await runTimer(3000)

    await discardTimer(device.account)

    expect(selectTimer(device.getState())).toBeNull()
    expect(await readSessions(device)).toEqual([])
  })
})
