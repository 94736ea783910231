import { describe, expect, it } from 'vitest'

import { writeNote } from '../../tests/support/arrangeAccount'
import { readNote } from '../../tests/support/deviceState'
import { createServer } from '../../tests/support/testServices'
import { IMPULSE } from '../../tests/support/topics'
import {
  muteConsole,
  restartDevice,
  startDevice,
  syncDevices,
} from '../../tests/support/vitestDevice'
import { saveNote } from './noteActions'

it('stores a note exactly as typed across a restart', async () => {
  const device = await startDevice()

  await writeNote(device, '  प्रकाश, "λ"\n\nIt\'s \\ 100% 🙂 ')

  const note = await readNote(await restartDevice(device))
  expect(note.text).toBe('  प्रकाश, "λ"\n\nIt\'s \\ 100% 🙂 ')
})

it('counts repeated autosaves as one pending change', async () => {
  const device = await startDevice()
  device.services.network.setOnline(false)

  await writeNote(device, 'J')
  await writeNote(device, 'J = Δp')

  expect(device.getState().pendingActionCount).toBe(1)
})

it('resolves to false when the write fails', async () => {
  const device = await startDevice()
  muteConsole('error')
  device.services.databaseFiles.isDiskFull = true

  expect(await writeNote(device, 'J = Δp')).toBe(false)
})

describe('with a note pulled from another device', () => {
  async function startSyncedDevices() {
    const server = createServer()
    const author = await startDevice({ server })
    const editor = await startDevice({ server, time: '11:00' })
    await writeNote(author, 'Original')
    await syncDevices(author, editor)
    return { author, editor }
  }

  it.each(['Edited', ''])('replaces it with %j on the device that wrote it', async (text) => {
    const { author, editor } = await startSyncedDevices()

    await writeNote(editor, text)
    await syncDevices(editor, author)

    expect((await readNote(author)).text).toBe(text)
  })

  it('keeps it when saving a draft that was started before it arrived', async () => {
    const { editor } = await startSyncedDevices()

    await saveNote(editor.account, IMPULSE.id, { text: 'Draft', sourceVersions: {} })

    expect((await readNote(editor)).text).toBe('Original\n\nDraft')
  })
})
