import { screen } from '@testing-library/react-native'
import { range } from 'es-toolkit'

import { addStudySession, addUploadedPhoto, completeTopicsOn } from '../support/arrangeAccount'
import {
  doubleTapButton,
  getButton,
  pickDateTime,
  pressButton,
  typeText,
} from '../support/interactions'
import { interceptRoute } from '../support/networkFaults'
import { openImpulseTopic } from '../support/openScreens'
import { renderSignedInApp } from '../support/renderApp'
import type { RenderOptions } from '../support/renderApp'
import { IMPULSE } from '../support/topics'

async function renderTopic(options?: RenderOptions) {
  const services = await renderSignedInApp(options)
  await openImpulseTopic()
  return services
}

it('lists what the topic covers', async () => {
  await renderTopic()

  expect(screen.getByText(/Impulse-momentum theorem/)).toBeOnTheScreen()
})

it('counts Revise now as the next revision, once a day', async () => {
  await renderTopic({ arrange: (device) => completeTopicsOn(device, '2027-01-08', [IMPULSE]) })

  await pressButton('Revise now')

  expect(screen.getByText('Due Sat 16 Jan')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Revise now' })).not.toBeOnTheScreen()
})

describe('logging minutes', () => {
  beforeEach(async () => {
    await renderTopic()
    await pressButton(/^Log minutes/)
  })

  it('adds a study session on an earlier date', async () => {
    await typeText('Minutes', '90')
    await pickDateTime('Date', '2027-01-08T12:00')

    await pressButton('Save')

    expect(getButton(/Yesterday.*1 h 30 min/)).toBeOnTheScreen()
  })

  it('refuses more than 600 minutes', async () => {
    await typeText('Minutes', '601')

    await pressButton('Save')

    expect(screen.getByRole('alert', { name: /Enter between 1 and 600 minutes/ })).toBeOnTheScreen()
  })

  it('saves one study session on a double tap', async () => {
    await typeText('Minutes', '30')

    await doubleTapButton('Save')

    expect(screen.getByLabelText('30 min in all · estimate 45 min')).toBeOnTheScreen()
  })
})

describe('a study session of 45 minutes', () => {
  beforeEach(async () => {
    await renderTopic({ arrange: (device) => addStudySession(device, '2027-01-09', 45, IMPULSE) })
    await pressButton(/Logged by you/)
  })

  it('can be edited', async () => {
    await typeText('Minutes', '30')
    await pressButton('Save')

    expect(screen.getByLabelText('30 min in all · estimate 45 min')).toBeOnTheScreen()
  })

  it('can be deleted', async () => {
    await pressButton('Delete')

    expect(screen.queryByRole('button', { name: /Logged by you/ })).not.toBeOnTheScreen()
  })
})

describe('photos', () => {
  it('marks a photo taken offline as waiting for its backup', async () => {
    await renderTopic({ arrange: ({ services }) => services.network.setOnline(false) })

    await pressButton('Take photo')

    expect(getButton('Photo 1 · Backup pending')).toBeOnTheScreen()
  })

  it('marks a photo over the backup quota as on this phone only', async () => {
    const services = await renderTopic()
    interceptRoute(services, 'PUT /photos', () => Response.json({}, { status: 409 }))

    await pressButton('Take photo')

    expect(getButton('Photo 1 · On this phone only')).toBeOnTheScreen()
  })

  it('opens the camera once on a double tap', async () => {
    const { photoPicker } = await renderTopic()
    const pickPhoto = jest.spyOn(photoPicker, 'pickPhoto')

    await doubleTapButton('Take photo')

    expect(pickPhoto).toHaveBeenCalledTimes(1)
  })

  it('shows a photo from the gallery in the viewer', async () => {
    await renderTopic()
    await pressButton('Add photo from gallery')

    await pressButton(/^Photo 1/)

    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen()
  })

  it('deletes a photo after a confirmation', async () => {
    await renderTopic({ arrange: (device) => addUploadedPhoto(device, IMPULSE) })
    await pressButton(/^Photo 1/)

    await pressButton('Delete photo')
    await pressButton('Delete')

    expect(screen.queryByRole('button', { name: /^Photo 1/ })).not.toBeOnTheScreen()
  })

  it('offers no seventh photo', async () => {
    await renderTopic({
      arrange: (device) => Promise.all(range(6).map(() => addUploadedPhoto(device, IMPULSE))),
    })

    expect(screen.getByText('A topic holds 6 photos')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Take photo' })).not.toBeOnTheScreen()
  })

  it('explains a denied camera permission', async () => {
    const { photoPicker } = await renderTopic()
    photoPicker.pickPhoto = async () => ({ status: 'permission_denied' })

    await pressButton('Take photo')

    expect(screen.getByRole('alert', { name: /^Smaran cannot use the camera/ })).toBeOnTheScreen()
  })
})
