import type { components } from './schema.generated'

type Schemas = components['schemas']

export type ClassLevel = Schemas['ClassLevel']
export type ErrorBody = Schemas['ErrorBody']
export type MockTestDetails = Schemas['MockTest']
export type ProfileSetting = Schemas['ProfileSetting']
export type RevisionLog = Schemas['RevisionLog']
export type StudySessionDetails = Schemas['StudySession']
export type SubjectResult = Schemas['SubjectResult']
export type SuggestionKind = Schemas['SuggestionKind']
export type SuggestionResponse = Schemas['SuggestionResponse']
export type TaskDetails = Schemas['TaskDetails']
export type TaskPriority = Schemas['TaskPriority']
export type TaskStatus = Schemas['TaskStatus']
export type TestSubjectId = Schemas['TestSubjectId']
export type ThemePreference = Schemas['ThemePreference']
export type TopicEvent = Schemas['TopicEvent']
export type UpcomingTestDetails = Schemas['UpcomingTest']

export type SyncRecord = Schemas['SyncRecord']
export type RecordType = SyncRecord['type']
export type RecordOf<Type extends RecordType> = Extract<SyncRecord, { type: Type }>
export type RecordKey = Pick<SyncRecord, 'type' | 'id'>

/** A record as a rule returns it. Storage adds `updatedAt` and `deleted`. */
export type RecordDraft = {
  [Type in RecordType]: Pick<RecordOf<Type>, 'type' | 'id' | 'data'>
}[RecordType]
