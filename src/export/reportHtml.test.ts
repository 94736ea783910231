import { describe, expect, it } from 'vitest'

import {
  createDueTopic,
  createImportedTopic,
  createMasteredTopic,
  indexProgress,
} from '../../tests/support/planBuilders'
import {
  createExportData,
  createMockTest,
  createResult,
  createSession,
  createTestWithResults,
} from '../../tests/support/studyBuilders'
import { IMPULSE } from '../../tests/support/topics'
import { TOPICS_BY_SUBJECT_ID } from '../syllabus/syllabus'
import type { ExportData } from './exportData'
import { buildReportHtml } from './reportHtml'

function getReportText(overrides: Partial<ExportData> = {}) {
  return buildReportHtml(createExportData(overrides))
    .replace(/<style>.*<\/style>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ')
}

describe('the summary', () => {
  it('counts the days to the exam', () => {
    expect(getReportText()).toContain('Aspirant Class 12 · NEET on 2 May 2027 · 113 days to go')
  })

  it('has no countdown after the exam', () => {
    expect(getReportText({ today: '2027-05-03' })).not.toContain('to go')
  })

  it('gives a subject its completion, study time and accuracy', () => {
    const text = getReportText({
      progressByTopicId: indexProgress(TOPICS_BY_SUBJECT_ID.physics.map(createImportedTopic)),
      sessions: [createSession('2027-01-08', 85, IMPULSE)],
      mockTests: [createTestWithResults(createResult('physics', 30, 10))],
    })

    expect(text).toMatch(/Physics 100% \d+ of \d+ 1 h 25 min 75%/)
  })

  it('accounts for study time without a subject', () => {
    const text = getReportText({
      studyMinutesByDate: new Map([['2027-01-08', 100]]),
      sessions: [createSession('2027-01-08', 60, IMPULSE)],
    })

    expect(text).toContain('Another 40 min of study is not tied to a subject.')
  })
})

describe('the charts', () => {
  it('plots scores as a percentage of their maximum', () => {
    const mockTests = [
      createMockTest({ score: 360 }),
      createMockTest({ takenOn: '2027-01-08', score: 135, maxScore: 180 }),
    ]

    expect(getReportText({ mockTests })).toContain('50% 3 Jan 75% 8 Jan')
  })

  it('plots equal scores at finite coordinates', () => {
    const mockTests = [createMockTest({ score: 0 }), createMockTest({ score: 0 })]

    expect(buildReportHtml(createExportData({ mockTests }))).not.toMatch(/NaN|Infinity/)
  })

  it('explains the missing trend of a single test', () => {
    expect(getReportText({ mockTests: [createMockTest()] })).toContain(
      'The trend appears after two mock tests.',
    )
  })

  it('totals hours over 7-day periods that end today', () => {
    const studyMinutesByDate = new Map([
      ['2027-01-02', 120],
      ['2027-01-03', 60],
      ['2027-01-09', 30],
    ])

    expect(getReportText({ studyMinutesByDate })).toContain('2 2 Jan 1.5 9 Jan')
  })
})

describe('the listings', () => {
  it('are left out for an empty account', () => {
    expect(getReportText()).not.toMatch(/Mock tests|Mastered|Notes|Study sessions/)
  })

  it('show a mock test with its marks by subject', () => {
    const test = createMockTest({ percentile: 94.25, subjects: [createResult('physics', 30, 10)] })

    expect(getReportText({ mockTests: [test] })).toContain(
      '3 Jan 2027 Full test 1 Physics 110 548 of 720 94.25',
    )
  })

  it.each([
    ['★ Impulse ×3', createMasteredTopic(IMPULSE, '2027-01-08')],
    ['● Impulse', createDueTopic(IMPULSE, '2027-01-10')],
    ['■ Impulse', createImportedTopic(IMPULSE)],
  ])('show %j under its chapter', (expected, completedTopic) => {
    expect(getReportText({ progressByTopicId: indexProgress([completedTopic]) })).toContain(
      `Laws of Motion 1/10 ${expected}`,
    )
  })

  it('show the note of a topic that is not started', () => {
    const notesByTopicId = { [IMPULSE.id]: { text: 'J = Δp', sourceVersions: {} } }

    expect(getReportText({ notesByTopicId })).toContain(
      'Notes Impulse Physics · Laws of Motion J = Δp',
    )
  })

  it('leave out a blank note', () => {
    const notesByTopicId = { [IMPULSE.id]: { text: ' \n', sourceVersions: {} } }

    expect(getReportText({ notesByTopicId })).not.toContain('Notes')
  })

  it('add up the sessions of a date by topic', () => {
    const sessions = [
      createSession('2027-01-08', 30, IMPULSE),
      createSession('2027-01-08', 20),
      createSession('2027-01-08', 15, IMPULSE),
    ]

    expect(getReportText({ sessions })).toContain(
      'Fri 8 Jan 1 h 5 min Impulse (45) · General study (20)',
    )
  })

  it('show only totals before the latest four months', () => {
    const sessions = ['2026-09-30', '2026-10-01', '2026-11-01', '2026-12-01', '2027-01-01'].map(
      (date) => createSession(date, 45, IMPULSE),
    )

    expect(getReportText({ sessions })).toContain(
      'Thu 1 Oct 45 min Impulse (45) Earlier months The spreadsheet lists every session September 2026 45 min Physics 45 min',
    )
  })
})
