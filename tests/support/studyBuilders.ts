import { range } from 'es-toolkit'
import { randomUUID } from 'node:crypto'

import type {
  RecordDraft,
  StudySessionDetails,
  SubjectResult,
  TestSubjectId,
} from '../../src/api/types'
import type { ExportData } from '../../src/export/exportData'
import type { MockTest, MockTestInput } from '../../src/mockTests/mockTest'
import type { Task, TaskInput } from '../../src/planner/task'
import { DEFAULT_PROFILE } from '../../src/profile/profile'
import type { Topic } from '../../src/syllabus/syllabus'
import { toTimestamp } from '../../src/time/localDate'
import { IMPULSE } from './topics'

/** A one-pixel JPEG. */
export const SAMPLE_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AJ//Z'

export function createTaskInput(overrides?: Partial<TaskInput>): TaskInput {
  return {
    title: 'Solve 40 questions',
    priority: 'medium',
    topicId: null,
    dueOn: '2027-01-09',
    dueTime: null,
    estMinutes: null,
    ...overrides,
  }
}

export function createTask(overrides?: Partial<Task>): Task {
  return {
    ...createTaskInput(),
    id: 'task-1',
    status: 'open',
    doneAt: null,
    suggested: false,
    createdAt: 0,
    ...overrides,
  }
}

export function createMockTestInput(overrides?: Partial<MockTestInput>): MockTestInput {
  return {
    takenOn: '2027-01-03',
    name: 'Full test 1',
    score: 548,
    maxScore: 720,
    subjects: [],
    percentile: null,
    upcomingTestId: null,
    weakChapterIds: [],
    ...overrides,
  }
}

export function createMockTest(overrides?: Partial<MockTest>): MockTest {
  return { ...createMockTestInput(), id: 'test-1', createdAt: 0, ...overrides }
}

export function createResult(
  subjectId: TestSubjectId,
  correct: number,
  incorrect: number,
  unattempted = 0,
): SubjectResult {
  return { subjectId, correct, incorrect, unattempted }
}

export function createTestWithResults(...subjects: SubjectResult[]) {
  return createMockTest({ subjects })
}

export function createSession(
  recordedOn: string,
  minutes: number,
  topic?: Topic,
): StudySessionDetails {
  const startedAt = toTimestamp(recordedOn, '08:00')
  return { topicId: topic?.id ?? null, source: 'manual', startedAt, recordedOn, minutes }
}

/** An account with nothing recorded, on 9 January 2027. */
export function createExportData(overrides: Partial<ExportData> = {}): ExportData {
  return {
    today: '2027-01-09',
    profile: { ...DEFAULT_PROFILE, displayName: 'Aspirant', examDate: '2027-05-02' },
    totalXp: 0,
    streak: 0,
    progressByTopicId: new Map(),
    studyMinutesByDate: new Map(),
    notesByTopicId: {},
    sessions: [],
    mockTests: [],
    tasks: [],
    ...overrides,
  }
}

/** Uses `text` as the display name, the note on Impulse, a test name and a task title. */
export function createExportDataWithText(text: string) {
  return createExportData({
    profile: { ...DEFAULT_PROFILE, displayName: text },
    notesByTopicId: { [IMPULSE.id]: { text, sourceVersions: {} } },
    mockTests: [createMockTest({ name: text })],
    tasks: [createTask({ title: text })],
  })
}

/** Records of one minute each, on 9 January. */
export function createMinuteDrafts(count: number): RecordDraft[] {
  const data = { recordedOn: '2027-01-09', minutes: 1 }
  return range(count).map(() => ({ type: 'study_minutes', id: randomUUID(), data }))
}

/** The sample JPEG, padded to `byteCount` with every byte value. */
export function createJpegBase64(byteCount: number) {
  const bytes = Buffer.alloc(byteCount, Buffer.from(range(256)))
  bytes.write(SAMPLE_JPEG_BASE64, 'base64')
  return bytes.toString('base64')
}
