import { range } from 'es-toolkit'
import { beforeEach, describe, expect, it } from 'vitest'

import { buyPremium } from '../../src/state/premiumActions'
import { completeRevisions } from '../../src/state/revisionActions'
import { selectStreak } from '../../src/state/selectors'
import { deleteStudySession } from '../../src/state/studyActions'
import { addDays, toLocalDate } from '../../src/time/localDate'
import {
  addStudySession,
  completeTopicsOn,
  runOnDate,
  saveRecords,
} from '../support/arrangeAccount'
import { getXp, readRecords } from '../support/deviceState'
import { createMinuteDrafts } from '../support/studyBuilders'
import { IMPULSE } from '../support/topics'
import { syncDevices } from '../support/vitestDevice'
import { createDeviceFactory, startSharedServer } from './sharedServer'

const server = await startSharedServer()
// The server trims by its real clock, so everything that these phones record is old enough.
const TODAY = addDays(toLocalDate(Date.now()), -60)

let addDevice, device

beforeEach(async () => {
  addDevice = createDeviceFactory({ server, date: TODAY })
  device = await addDevice()
})

it.each([
  [[3, 500, 160], 663],
  [[1999, 2501], 4500],
])('restores pushes of %j as %d records', async (recordCounts, expectedCount) => {
  for (const recordCount of recordCounts) {
    await saveRecords(device, createMinuteDrafts(recordCount))
    await device.syncNow()
  }

  expect(await readRecords(await addDevice(), 'study_minutes')).toHaveLength(expectedCount)
})

describe('the trim of 5 study sessions and 1 revision log', () => {
  beforeEach(async () => {
    await completeTopicsOn(device, addDays(TODAY, -6), [IMPULSE])
    await runOnDate(device, addDays(TODAY, -5), () => completeRevisions(device.account, [IMPULSE]))
    for (const dayCount of range(5)) await addStudySession(device, addDays(TODAY, -dayCount), 20)
    await device.syncNow()
  })

  async function countHistory(phone) {
    return {
      sessionCount: (await readRecords(phone, 'study_session')).length,
      logCount: (await readRecords(phone, 'revision_log')).length,
    }
  }

  it('removes them from the backup', async () => {
    await server.trimHistory()

    expect(await countHistory(await addDevice())).toEqual({ sessionCount: 0, logCount: 0 })
  })

  it('gives a new phone the same XP and streak', async () => {
    await server.trimHistory()

    const devices = [device, await addDevice()]
    expect(devices.map(getXp)).toEqual([25, 25])
    expect(devices.map(({ getState }) => selectStreak(getState()))).toEqual([6, 6])
  })

  it('leaves them on the old phone', async () => {
    await server.trimHistory()

    await device.syncNow()

    expect(await countHistory(device)).toEqual({ sessionCount: 5, logCount: 1 })
  })

  it('is reversed by an upgrade, and not repeated', async () => {
    await server.trimHistory()

    await buyPremium(device.account)
    await device.syncNow()
    await server.trimHistory()

    expect(await countHistory(await addDevice())).toEqual({ sessionCount: 5, logCount: 1 })
  })

  it('is reversed by an upgrade on a phone that never had them', async () => {
    await server.trimHistory()
    const newDevice = await addDevice()

    await buyPremium(newDevice.account)
    await syncDevices(device, newDevice)

    expect(await countHistory(newDevice)).toEqual({ sessionCount: 5, logCount: 1 })
  })

  it('keeps a tombstone, so an offline phone cannot upload a deleted study session again', async () => {
    const offlineDevice = await addDevice()
    offlineDevice.services.network.setOnline(false)
    const [{ id }] = await readRecords(device, 'study_session')
    await deleteStudySession(device.account, id)
    await device.syncNow()

    await server.trimHistory()
    await buyPremium(device.account)
    await syncDevices(offlineDevice, device)

    expect(await countHistory(offlineDevice)).toEqual({ sessionCount: 4, logCount: 1 })
  })
})
