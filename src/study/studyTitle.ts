import { findTopic } from '../syllabus/syllabus'

export function getStudyTitle(topicId: string | null): string {
  return findTopic(topicId)?.title ?? 'General study'
}
