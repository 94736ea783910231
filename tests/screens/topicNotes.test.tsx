import { act, screen } from '@testing-library/react-native'
import { delay } from 'es-toolkit'

import { createEmitter } from '../../dev/fakes/emitter'
import { NoteEditor } from '../../src/notes/NoteEditor'
import { saveNote } from '../../src/state/noteActions'
import { startTimer } from '../../src/state/studyActions'
import { advanceTimers, pressButton, runAndSettle, typeText } from '../support/interactions'
import { openImpulseTopic } from '../support/openScreens'
import { renderComponent, renderSignedInApp } from '../support/renderApp'
import { createDevice } from '../support/testDevice'
import type { TestDevice } from '../support/testDevice'
import { createServer } from '../support/testServices'
import { BUFFER_SOLUTIONS, IMPULSE } from '../support/topics'

describe('the note editor', () => {
  const savedNote = expect.objectContaining({ text: 'J = FΔt' })
  const lifecycle = createEmitter<boolean>()
  const onSave = jest.fn()

  beforeEach(async () => {
    onSave.mockReset().mockResolvedValue(true)
    await renderComponent(
      <NoteEditor note={{ text: '', sourceVersions: {} }} lifecycle={lifecycle} onSave={onSave} />,
    )
    await typeText('Notes', 'J =')
    await typeText('Notes', 'J = FΔt')
  })

  it('saves several quick edits once', async () => {
    await advanceTimers(1000)

    expect(onSave.mock.calls).toEqual([[savedNote]])
    expect(screen.getByText(/^Saved/)).toBeOnTheScreen()
  })

  it('saves during typing that never pauses', async () => {
    await advanceTimers(400)
    await typeText('Notes', 'J = FΔt = Δp')
    await advanceTimers(400)

    expect(onSave).toHaveBeenCalledTimes(1)
  })

  it('saves at once when the app goes to the background', async () => {
    await act(() => lifecycle.emit(false))

    expect(onSave).toHaveBeenCalledWith(savedNote)
  })

  it('accepts 2,000 characters', async () => {
    await typeText('Notes', 'क'.repeat(2000))

    expect(screen.getByText(/2,000 \/ 2,000/)).toBeOnTheScreen()
  })

  it('refuses 2,001 characters and keeps the text', async () => {
    await typeText('Notes', 'क'.repeat(2001))

    expect(screen.getByRole('alert', { name: /A note holds 2,000 characters/ })).toBeOnTheScreen()
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('J = FΔt')
  })

  it('saves text that is typed during a slow save', async () => {
    onSave.mockImplementationOnce(() => delay(100).then(() => true))
    await advanceTimers(650)

    await typeText('Notes', 'J = FΔt = Δp')
    await advanceTimers(100)
    await advanceTimers(1000)

    expect(onSave).toHaveBeenLastCalledWith(expect.objectContaining({ text: 'J = FΔt = Δp' }))
  })

  describe('after a failed save', () => {
    beforeEach(async () => {
      onSave.mockResolvedValueOnce(false)
      await advanceTimers(1000)
      onSave.mockClear()
    })

    it('keeps the text and marks it as not saved', () => {
      expect(screen.getByLabelText('Notes')).toHaveDisplayValue('J = FΔt')
      expect(screen.getByText(/^Not saved/)).toBeOnTheScreen()
    })

    it.each([
      ['after 10 seconds', () => advanceTimers(10_000)],
      ['when the app resumes', () => runAndSettle(() => lifecycle.emit(true))],
      ['on leaving the screen', () => screen.unmount()],
    ])('saves again %s', async (_description, triggerRetry) => {
      await triggerRetry()

      expect(onSave.mock.calls).toEqual([[savedNote]])
    })
  })
})

it('keeps a note that is typed just before going back', async () => {
  await renderSignedInApp()
  await openImpulseTopic()
  await typeText('Notes', 'J = FΔt')

  await pressButton('Back')
  await pressButton(/^Impulse/)

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('J = FΔt')
})

it('does not carry typed text into the topic that the timer bar opens', async () => {
  await renderSignedInApp({ arrange: ({ account }) => startTimer(account, BUFFER_SOLUTIONS.id) })
  await openImpulseTopic()
  await typeText('Notes', 'J = FΔt')

  await pressButton('Open timer for Buffer solutions')

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('')
})

describe('a note from another phone', () => {
  let otherDevice: TestDevice

  function saveNoteOnOtherDevice() {
    otherDevice.services.clock.advanceMinutes(1)
    const note = { text: 'Area under F-t', sourceVersions: {} }
    return runAndSettle(() => saveNote(otherDevice.account, IMPULSE.id, note))
  }

  beforeEach(async () => {
    const server = createServer()
    otherDevice = await createDevice({ server })
    await renderSignedInApp({ server })
    await openImpulseTopic()
    await typeText('Notes', 'J = FΔt')
  })

  afterEach(() => otherDevice.close())

  it('does not change the text while the student is typing', async () => {
    await saveNoteOnOtherDevice()

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('J = FΔt')
  })

  it('joins the typed text once typing stops', async () => {
    await saveNoteOnOtherDevice()

    await advanceTimers(1000)
    await advanceTimers(3000)

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(/^J = FΔt\s+Area under F-t$/)
  })

  it('appears at once when it arrives after editing', async () => {
    await advanceTimers(1000)
    await advanceTimers(3000)

    await saveNoteOnOtherDevice()

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(/^J = FΔt\s+Area under F-t$/)
  })
})
