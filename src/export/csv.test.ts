import { pickBy } from 'es-toolkit'
import Papa from 'papaparse'
import { describe, expect, it } from 'vitest'

import { indexProgress, replayTopic } from '../../tests/support/planBuilders'
import {
  createExportData,
  createExportDataWithText,
  createMockTest,
  createResult,
  createSession,
  createTask,
} from '../../tests/support/studyBuilders'
import { IMPULSE } from '../../tests/support/topics'
import { buildCsv } from './csv'
import type { ExportData } from './exportData'

const IMPULSE_CELLS = {
  Name: 'Impulse',
  Subject: 'Physics',
  Class: '11',
  Chapter: 'Laws of Motion',
}

/** The rows as parsed back from the file, without their empty cells. */
function parseRows(overrides: Partial<ExportData>) {
  const csv = buildCsv(createExportData(overrides))
  const { data } = Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true })
  return data.map((row) => pickBy(row, (cell) => cell !== ''))
}

/** The note, the test name and the task title. */
function parseTextCells(text: string) {
  const rows = parseRows(createExportDataWithText(text))
  return [rows.find((row) => row.Name === 'Impulse')?.Notes, rows.at(-2)?.Name, rows.at(-1)?.Name]
}

describe('the file', () => {
  const csv = buildCsv(createExportData({ mockTests: [createMockTest({ name: 'a;=1+1' })] }))

  it('starts with a byte order mark', () => {
    expect(csv[0]).toBe('\uFEFF')
  })

  it('ends every line with CRLF', () => {
    expect(new Set(csv.match(/\r?\n/g))).toEqual(new Set(['\r\n']))
  })

  it('writes numbers without quotes', () => {
    expect(csv).toContain(',548,720,')
  })

  it('quotes text, so that a semicolon cannot start a cell', () => {
    expect(csv).toContain(',"a;=1+1",')
  })
})

describe('rows', () => {
  it('lists every topic of an empty account as not started', () => {
    expect(parseRows({}).filter((row) => row.Status === 'Not started')).toHaveLength(552)
  })

  it('gives a topic its dates and revision count', () => {
    const progressByTopicId = indexProgress([
      replayTopic(IMPULSE, ['complete', '2027-01-05'], ['revise', '2027-01-06']),
    ])

    expect(parseRows({ progressByTopicId })).toContainEqual({
      ...IMPULSE_CELLS,
      Type: 'Topic',
      Date: '2027-01-05',
      Status: 'Completed',
      'Estimated minutes': '45',
      Revisions: '1',
      'Last seen': '2027-01-06',
      'Next revision': '2027-01-13',
    })
  })

  it('gives a study session its topic and minutes', () => {
    expect(parseRows({ sessions: [createSession('2027-01-08', 50, IMPULSE)] }).at(-1)).toEqual({
      ...IMPULSE_CELLS,
      Type: 'Study session',
      Date: '2027-01-08',
      'Minutes studied': '50',
    })
  })

  it('leaves an unattempted count that was not entered empty', () => {
    const test = createMockTest({ subjects: [createResult('physics', 22, 14, null)] })

    expect(parseRows({ mockTests: [test] }).at(-1)).not.toHaveProperty('Unattempted')
  })

  it('follows a mock test with a row per subject', () => {
    const test = createMockTest({
      percentile: 99.1234567,
      subjects: [{ ...createResult('biology', 80, 10), unattempted: 2 }],
    })
    const testCells = { Date: '2027-01-03', Name: 'Full test 1' }

    expect(parseRows({ mockTests: [test] }).slice(-2)).toEqual([
      {
        ...testCells,
        Type: 'Mock test',
        Score: '548',
        'Maximum score': '720',
        Percentile: '99.1234567',
      },
      {
        ...testCells,
        Type: 'Mock test subject',
        Subject: 'Biology',
        Correct: '80',
        Incorrect: '10',
        Unattempted: '2',
      },
    ])
  })

  it('gives a task its due time, status and priority', () => {
    expect(parseRows({ tasks: [createTask({ dueTime: '18:00' })] }).at(-1)).toEqual({
      Type: 'Task',
      Date: '2027-01-09',
      Name: 'Solve 40 questions',
      Status: 'Open',
      'Due time': '18:00',
      Priority: 'Medium',
    })
  })
})

describe('text typed by the student', () => {
  it.each(['प्रकाश, "λ"', 'one\ntwo\r\nthree', 'F\n=ma', '<script>alert(1)</script>'])(
    'reads back %j unchanged',
    (text) => {
      expect(parseTextCells(text)).toEqual([text, text, text])
    },
  )

  it.each([
    '=1+1',
    '+1',
    '-1+1',
    '@SUM(A1)',
    '=1+1\nsecond line',
    '  =1+1',
    '\u00A0=1+1',
    '\n=1+1',
    '\ttext',
    '\rtext',
  ])('prefixes %j with an apostrophe', (text) => {
    expect(parseTextCells(text)).toEqual([`'${text}`, `'${text}`, `'${text}`])
  })
})
