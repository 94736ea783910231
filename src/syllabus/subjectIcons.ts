import type { TestSubjectId } from '../api/types'
import type { IconName } from '../ui/Icon'

export const SUBJECT_ICONS: Record<TestSubjectId, IconName> = {
  physics: 'magnet-outline',
  chemistry: 'flask-outline',
  botany: 'leaf-outline',
  zoology: 'paw-outline',
  biology: 'leaf-outline',
}
