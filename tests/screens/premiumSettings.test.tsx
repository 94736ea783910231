import { screen } from '@testing-library/react-native'
import { delay } from 'es-toolkit'

import { completeTopics } from '../../src/state/topicActions'
import { upgradeToPremium } from '../support/arrangeAccount'
import { allowConsoleMessage } from '../support/consoleGuard'
import {
  advanceTimers,
  doubleTapButton,
  getButton,
  getHeading,
  pressButton,
  pressControl,
  resumeApp,
  setOnline,
  typeText,
} from '../support/interactions'
import { openLawsOfMotionChapter } from '../support/openScreens'
import { renderSignedInApp } from '../support/renderApp'
import type { TestServices } from '../support/testServices'
import { IMPULSE } from '../support/topics'

let services: TestServices

beforeEach(async () => {
  services = await renderSignedInApp({
    async arrange(device) {
      await upgradeToPremium(device)
      await completeTopics(device.account, [IMPULSE])
    },
  })
  await pressButton('Settings')
})

describe('Revision intervals', () => {
  beforeEach(async () => {
    await pressButton(/^Revision intervals/)
    await typeText('Days between revisions', '2-5-9')
  })

  it('previews the dates', () => {
    expect(screen.getByText('Mon 11 Jan')).toBeOnTheScreen()
    expect(screen.getByText('Sat 16 Jan')).toBeOnTheScreen()
    expect(screen.getByText('Mon 25 Jan')).toBeOnTheScreen()
  })

  it('goes back one screen when Save is tapped twice', async () => {
    await doubleTapButton('Save intervals')

    expect(getButton('Revision intervals · 2 · 5 · 9')).toBeOnTheScreen()
  })

  it('applies to future scheduling only', async () => {
    await pressButton('Save intervals')
    await openLawsOfMotionChapter()

    await pressControl('checkbox', 'Pulleys and connected bodies')

    expect(getButton(/^Pulleys.*Revise 11 Jan/)).toBeOnTheScreen()
    expect(getButton(/^Impulse.*Revise tomorrow, 10 Jan/)).toBeOnTheScreen()
  })

  it('returns to 1-7-30 when Premium lapses', async () => {
    await pressButton('Save intervals')

    await resumeApp(services, '2028-02-01')

    expect(getButton('Revision intervals · 1 · 7 · 30 · Premium')).toBeOnTheScreen()
  })

  it('asks before it discards a change', async () => {
    await pressButton('Back')

    expect(getHeading('Discard your changes?')).toBeOnTheScreen()
  })
})

describe('Export', () => {
  beforeEach(() => pressButton('Export'))

  it('works offline', async () => {
    await setOnline(services, false)

    await pressButton('Export spreadsheet')

    expect([...services.fileExporter.contentByFileName.keys()]).toEqual(['smaran-2027-01-09.csv'])
  })

  it('shows progress while the file is prepared', async () => {
    services.fileExporter.sharePdf = () => delay(1000)

    await pressButton('Export PDF')

    expect(getButton('Preparing your file')).toBeBusy()
  })

  it('enables its button again once the file is shared', async () => {
    services.fileExporter.sharePdf = () => delay(1000)
    await pressButton('Export PDF')

    await advanceTimers(2000)

    expect(getButton('Export PDF')).toBeEnabled()
  })

  it('shares one file on a double tap', async () => {
    const sharePdf = jest.spyOn(services.fileExporter, 'sharePdf')

    await doubleTapButton('Export PDF')

    expect(sharePdf).toHaveBeenCalledTimes(1)
  })

  it('reports a failed export', async () => {
    allowConsoleMessage(/printing failed/)
    services.fileExporter.sharePdf = () => Promise.reject(new Error('printing failed'))

    await pressButton('Export PDF')

    expect(screen.getByText(/^The file could not be made/)).toBeOnTheScreen()
    expect(getButton('Export PDF')).toBeEnabled()
  })
})
