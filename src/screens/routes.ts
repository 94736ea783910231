import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native'

import type { SubjectId } from '../syllabus/syllabus'

export type ProgressSection = 'analytics' | 'mockTests'

/** Every tab has its own stack, which can show any of these screens. */
export type StackParams = {
  Syllabus: { subjectId: SubjectId } | undefined
  Revisions: undefined
  Home: undefined
  Planner: undefined
  Progress: { section: ProgressSection } | undefined
  Chapter: { chapterId: string }
  Topic: { topicId: string }
  Search: undefined
  StudyTime: undefined
  ExamPlan: undefined
  UpcomingTest: { testId: string }
  MockTest: { testId: string }
  Settings: undefined
  Export: undefined
  Licenses: undefined
}

export type TabScreenName = 'Syllabus' | 'Revisions' | 'Home' | 'Planner' | 'Progress'

export type TabParams = Record<
  `${TabScreenName}Tab`,
  NavigatorScreenParams<StackParams> | undefined
>

/** The screens other than `Tabs` cover the tab bar. */
export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Intervals: undefined
  Paywall: undefined
  PriorStudy: undefined
}

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>
}
