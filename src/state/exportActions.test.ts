import Papa from 'papaparse'
import { beforeEach, expect, it } from 'vitest'

import {
  addMockTest,
  addStudySession,
  addTask,
  undoLastAction,
  writeNote,
} from '../../tests/support/arrangeAccount'
import type { TestDevice } from '../../tests/support/testDevice'
import { DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import { shareExport } from './exportActions'
import type { ExportFormat } from './exportActions'
import { completeTopics } from './topicActions'

let device: TestDevice

beforeEach(async () => {
  device = await startDevice()
  device.services.network.setOnline(false)
})

async function exportFile(format: ExportFormat) {
  await shareExport(device.account, format)
  return device.services.fileExporter.contentByFileName.get(`smaran-2027-01-09.${format}`)!
}

async function exportRows(type: string) {
  const { data } = Papa.parse<Record<string, string>>(await exportFile('csv'), { header: true })
  return data.filter((row) => row.Type === type)
}

it('exports a completed topic with its note', async () => {
  await completeTopics(device.account, [IMPULSE])
  await writeNote(device, 'प्रकाश, "λ"')

  expect(await exportRows('Topic')).toContainEqual(
    expect.objectContaining({ Name: 'Impulse', Status: 'Completed', Notes: 'प्रकाश, "λ"' }),
  )
})

it('exports study sessions oldest first', async () => {
  await addStudySession(device, '2027-01-08', 45)
  await addStudySession(device, '2025-03-01', 30)

  expect(await exportRows('Study session')).toMatchObject([
    { Date: '2025-03-01' },
    { Date: '2027-01-08' },
  ])
})

it('does not export a study session that was undone', async () => {
  await addStudySession(device, '2027-01-08', 45)
  await undoLastAction(device)

  expect(await exportRows('Study session')).toEqual([])
})

it('exports mock tests', async () => {
  await addMockTest(device, { name: 'Part test 2', score: 548 })

  expect(await exportRows('Mock test')).toMatchObject([{ Name: 'Part test 2', Score: '548' }])
})

it('exports tasks', async () => {
  await addTask(device, { title: 'Read NCERT' })

  expect(await exportRows('Task')).toMatchObject([{ Name: 'Read NCERT' }])
})

it('puts tests, topics and study sessions in the report', async () => {
  await addMockTest(device, { name: 'Part test 2' })
  await completeTopics(device.account, [IMPULSE])
  await addStudySession(device, '2027-01-08', 45, DNA_REPLICATION)

  expect(await exportFile('pdf')).toMatch(/Part test 2.*Impulse.*DNA replication/s)
})

it('rejects when the file cannot be shared', async () => {
  device.services.fileExporter.shareCsv = () => Promise.reject(new Error('disk is full'))

  await expect(shareExport(device.account, 'csv')).rejects.toThrow('disk is full')
})
