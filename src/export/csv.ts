import { capitalize } from 'es-toolkit'
import Papa from 'papaparse'

import { describeTopicStatus } from '../progress/topicLabels'
import { getDueDate, getLastReviewDate } from '../progress/topicProgress'
import { getStudyTitle } from '../study/studyTitle'
import { findTopic, getChapter, SUBJECT_NAMES, TOPICS } from '../syllabus/syllabus'
import type { ExportData } from './exportData'

// Without a byte order mark, spreadsheets read the file in a legacy encoding and garble Hindi.
const BYTE_ORDER_MARK = '\uFEFF'
// Papa Parse's default pattern misses multi-line text, and spaces that an import would trim.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/

const COLUMNS = [
  'Type',
  'Date',
  'Name',
  'Subject',
  'Class',
  'Chapter',
  'Status',
  'Estimated minutes',
  'Minutes studied',
  'Revisions',
  'Last seen',
  'Next revision',
  'Score',
  'Maximum score',
  'Percentile',
  'Correct',
  'Incorrect',
  'Unattempted',
  'Due time',
  'Priority',
  'Notes',
] as const

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>

/** One table under one header, so that a spreadsheet can filter and sort it by Type. */
export function buildCsv(data: ExportData): string {
  const rows = [
    ...listTopicRows(data),
    ...listSessionRows(data),
    ...listTestRows(data),
    ...listTaskRows(data),
  ]
  const csv = Papa.unparse(rows, {
    columns: [...COLUMNS],
    escapeFormulae: FORMULA_PATTERN,
    // Unquoted text would be split by an import that also separates on semicolons or tabs.
    quotes: (value) => typeof value === 'string',
  })
  return `${BYTE_ORDER_MARK}${csv}\r\n`
}

function listTopicRows({ progressByTopicId, notesByTopicId, today }: ExportData): CsvRow[] {
  return TOPICS.map(({ id, title, estMinutes }) => {
    const progress = progressByTopicId.get(id)
    return {
      ...getTopicColumns(id),
      Type: 'Topic',
      Date: progress?.completedOn,
      Name: title,
      Status: describeTopicStatus(progress),
      'Estimated minutes': estMinutes,
      Revisions: progress?.revisionDates.length ?? 0,
      'Last seen': progress && getLastReviewDate(progress, today),
      'Next revision': progress && getDueDate(progress, today),
      Notes: notesByTopicId[id]?.text,
    }
  })
}

function listSessionRows({ sessions }: ExportData): CsvRow[] {
  return sessions.map(({ topicId, recordedOn, minutes }) => ({
    ...getTopicColumns(topicId),
    Type: 'Study session',
    Date: recordedOn,
    Name: getStudyTitle(topicId),
    'Minutes studied': minutes,
  }))
}

function listTestRows({ mockTests }: ExportData): CsvRow[] {
  return mockTests.flatMap((test) => [
    {
      Type: 'Mock test',
      Date: test.takenOn,
      Name: test.name,
      Score: test.score,
      'Maximum score': test.maxScore,
      Percentile: test.percentile,
    },
    ...test.subjects.map((result) => ({
      Type: 'Mock test subject',
      Date: test.takenOn,
      Name: test.name,
      Subject: SUBJECT_NAMES[result.subjectId],
      Correct: result.correct,
      Incorrect: result.incorrect,
      Unattempted: result.unattempted,
    })),
  ])
}

function listTaskRows({ tasks }: ExportData): CsvRow[] {
  return tasks.map(({ topicId, dueOn, dueTime, title, status, estMinutes, priority }) => ({
    ...getTopicColumns(topicId),
    Type: 'Task',
    Date: dueOn,
    Name: title,
    Status: capitalize(status),
    'Estimated minutes': estMinutes,
    'Due time': dueTime,
    Priority: capitalize(priority),
  }))
}

function getTopicColumns(topicId: string | null): CsvRow {
  const topic = findTopic(topicId)
  if (!topic) return {}
  const { subjectId, classLevel, title } = getChapter(topic.chapterId)
  return { Subject: SUBJECT_NAMES[subjectId], Class: classLevel, Chapter: title }
}
