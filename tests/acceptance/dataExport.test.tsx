import Papa from 'papaparse'

import { completeTopics } from '../../src/state/topicActions'
import { addMockTest, addStudySession, upgradeToPremium } from '../support/arrangeAccount'
import { pressButton } from '../support/interactions'
import { renderSignedInApp } from '../support/renderApp'
import type { TestServices } from '../support/testServices'
import { IMPULSE } from '../support/topics'

describe('exporting as a premium student', () => {
  let services: TestServices

  beforeEach(async () => {
    services = await renderSignedInApp({
      async arrange(device) {
        await upgradeToPremium(device)
        await completeTopics(device.account, [IMPULSE])
        await addStudySession(device, '2027-01-08', 47)
        await addMockTest(device, { name: 'Full test 1', score: 480 })
      },
    })
    await pressButton('Settings')
    await pressButton('Export')
  })

  it('shares a spreadsheet with the topics, sessions and tests', async () => {
    await pressButton('Export spreadsheet')

    const csv = services.fileExporter.contentByFileName.get('smaran-2027-01-09.csv')
    const { data, errors } = Papa.parse(csv, { header: true, skipEmptyLines: true })
    expect(errors).toEqual([])
    expect(data).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ Type: 'Topic', Name: 'Impulse', Status: 'Completed' }),
        expect.objectContaining({ Type: 'Study session', 'Minutes studied': '47' }),
        expect.objectContaining({ Type: 'Mock test', Name: 'Full test 1', Score: '480' }),
      ]),
    )
  })

  it('shares a PDF report with the topics, sessions and tests', async () => {
    await pressButton('Export PDF')

    const html = services.fileExporter.contentByFileName.get('smaran-2027-01-09.pdf')
    expect(html).toContain('Impulse')
    expect(html).toContain('General study')
    expect(html).toContain('Full test 1')
  })
})
