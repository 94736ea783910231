import { screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'

import { saveNote } from '../../src/state/noteActions'
import { saveSetting } from '../../src/state/profileActions'
import { completeRevisions } from '../../src/state/revisionActions'
import { recordPriorStudy } from '../../src/state/topicActions'
import { getChapter } from '../../src/syllabus/syllabus'
import { addUpcomingTest, completeTopicsOn, runOnDate } from '../support/arrangeAccount'
import {
  doubleTapButton,
  getButton,
  getHeading,
  pressButton,
  pressControl,
  resumeApp,
} from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import type { RenderOptions } from '../support/renderApp'
import type { TestServices } from '../support/testServices'
import { BUFFER_SOLUTIONS, DNA_REPLICATION, IMPULSE } from '../support/topics'

async function renderRevisions(arrange?: RenderOptions['arrange']) {
  const services = await renderSignedInApp({ arrange })
  await pressControl('tab', 'Revisions')
  return services
}

function listTopicTitles() {
  const buttons = screen.queryAllByRole('button', { name: /^Done: / })
  return buttons.map(({ props }) => props.accessibilityLabel.replace('Done: ', ''))
}

it('points a student with nothing completed to Syllabus', async () => {
  await renderRevisions()

  await pressButton('Open syllabus')

  expect(getHeading('Syllabus')).toBeOnTheScreen()
})

it('celebrates the last revision of the day', async () => {
  await renderRevisions((device) => completeTopicsOn(device, '2027-01-08', [IMPULSE]))

  await pressButton('Done: Impulse')

  expect(screen.getByText('Today’s revisions are done')).toBeOnTheScreen()
})

describe('with two revisions overdue and one due today', () => {
  let services: TestServices

  beforeEach(async () => {
    services = await renderRevisions(async (device) => {
      await completeTopicsOn(device, '2027-01-02', [DNA_REPLICATION])
      await completeTopicsOn(device, '2027-01-05', [BUFFER_SOLUTIONS])
      await completeTopicsOn(device, '2027-01-08', [IMPULSE])
      await saveNote(device.account, IMPULSE.id, { text: 'J = FΔt', sourceVersions: {} })
    })
  })

  it('lists the oldest first', () => {
    expect(listTopicTitles()).toEqual(['DNA replication', 'Buffer solutions', 'Impulse'])
  })

  it('adds a snoozed revision to tomorrow in the forecast', async () => {
    await pressButton('Snooze 1 day: DNA replication')

    expect(screen.getByRole('img', { name: /Today: 20 min\. Tomorrow: 15 min/ })).toBeOnTheScreen()
  })

  it('hides a snoozed revision today', async () => {
    await pressButton('Snooze 1 day: DNA replication')

    expect(listTopicTitles()).toEqual(['Buffer solutions', 'Impulse'])
  })

  it('lists a snoozed revision tomorrow', async () => {
    await pressButton('Snooze 1 day: DNA replication')

    await resumeApp(services, '2027-01-10')

    expect(listTopicTitles()).toEqual(['Buffer solutions', 'Impulse', 'DNA replication'])
  })

  it('puts a revision back in its position on Undo', async () => {
    await pressButton('Done: Buffer solutions')

    await pressButton('Undo')

    expect(listTopicTitles()).toEqual(['DNA replication', 'Buffer solutions', 'Impulse'])
  })

  it('counts one revision when Done is tapped twice', async () => {
    await doubleTapButton('Done: Impulse')

    expect(screen.getByRole('alert', { name: /\+5 XP · back 16 Jan/ })).toBeOnTheScreen()
  })

  it('shows the notes of a topic in the sheet that its row opens', async () => {
    await pressButton(/^Impulse/)

    expect(screen.getByText('J = FΔt')).toBeOnTheScreen()
  })
})

it('restarts the cycle of a topic that the student forgot', async () => {
  const services = await renderRevisions(async (device) => {
    await completeTopicsOn(device, '2027-01-01', [IMPULSE])
    await runOnDate(device, '2027-01-02', () => completeRevisions(device.account, [IMPULSE]))
  })
  await pressButton(/^Impulse Revision 2 of 3/)

  await pressButton('I forgot this')

  await resumeApp(services, '2027-01-10')
  expect(getButton(/^Impulse Revision 1 of 3/)).toBeOnTheScreen()
})

describe('with five revisions due in one chapter and a 20-minute limit', () => {
  beforeEach(() =>
    renderRevisions(async (device) => {
      await saveSetting(device.account, { name: 'dailyRevisionLimitMin', value: 20 })
      await completeTopicsOn(
        device,
        '2027-01-01',
        getChapter('physics-units-and-measurement').topics,
      )
    }),
  )

  it('completes the whole chapter with Mark all done', async () => {
    await pressButton('Mark all done: Units and Measurement')

    expect(getHeading('Everything due is done')).toBeOnTheScreen()
  })

  it('shows the result of Catch up before it moves anything', async () => {
    await pressButton('Catch up')

    expect(screen.getByLabelText(/^3 today/)).toBeOnTheScreen()
    expect(listTopicTitles()).toHaveLength(5)
  })

  it('states the time already revised in Catch up', async () => {
    await pressButton(`Done: ${getChapter('physics-units-and-measurement').topics[0].title}`)

    await pressButton('Catch up')

    expect(screen.getByText(/^You have already revised for 5 min today/)).toBeOnTheScreen()
  })

  it('leaves only what fits the limit after Catch up', async () => {
    await pressButton('Catch up')
    await pressButton('Spread my revisions')

    expect(listTopicTitles()).toHaveLength(3)
  })

  it('takes Catch up back on Undo', async () => {
    await pressButton('Catch up')
    await pressButton('Spread my revisions')

    await pressButton('Undo')

    expect(listTopicTitles()).toHaveLength(5)
  })
})

it('names a later day that is over the limit', async () => {
  await renderRevisions(async (device) => {
    await saveSetting(device.account, { name: 'dailyRevisionLimitMin', value: 20 })
    await completeTopicsOn(device, '2027-01-09', [IMPULSE, DNA_REPLICATION])
  })

  expect(screen.getByText(/^Tomorrow is over your limit, at 25 min/)).toBeOnTheScreen()
})

describe('an extra revision', () => {
  it.each([
    ['Not revised for a while', noop],
    ['For Part test 1 on Fri 15 Jan', (device) => addUpcomingTest(device, '2027-01-15')],
    ['Final round before your exam', ({ services }) => services.clock.setTime('2027-04-01')],
  ])('is listed under the reason "%s"', async (reason, arrangeReason) => {
    await renderRevisions(async (device) => {
      await recordPriorStudy(device.account, [IMPULSE])
      await arrangeReason(device)
    })

    expect(getHeading(reason)).toBeOnTheScreen()
  })

  it('adds a note that the forecast leaves out those of later days', async () => {
    await renderRevisions(({ account }) => recordPriorStudy(account, [IMPULSE]))

    expect(screen.getByText(/^Extra revisions are added on the day/)).toBeOnTheScreen()
  })

  it('has Done but no Snooze', async () => {
    await renderRevisions(({ account }) => recordPriorStudy(account, [IMPULSE]))

    expect(getButton('Done: Impulse')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Snooze/ })).not.toBeOnTheScreen()
  })
})
