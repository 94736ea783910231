import type { Chapter } from '../syllabus/syllabus'

export type Milestone =
  | { kind: 'level'; level: number }
  | { kind: 'chapter'; chapter: Chapter }
  | { kind: 'daily_revisions' }
