import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { ChapterScreen } from '../screens/ChapterScreen'
import { ExamPlanScreen } from '../screens/ExamPlanScreen'
import { ExportScreen } from '../screens/ExportScreen'
import { HomeScreen } from '../screens/HomeScreen'
import { LicensesScreen } from '../screens/LicensesScreen'
import { MockTestScreen } from '../screens/MockTestScreen'
import { PlannerScreen } from '../screens/PlannerScreen'
import { ProgressScreen } from '../screens/ProgressScreen'
import { RevisionsScreen } from '../screens/RevisionsScreen'
import type { StackParams, TabScreenName } from '../screens/routes'
import { SearchScreen } from '../screens/SearchScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { StudyTimeScreen } from '../screens/StudyTimeScreen'
import { SyllabusScreen } from '../screens/SyllabusScreen'
import { TopicScreen } from '../screens/TopicScreen'
import { UpcomingTestScreen } from '../screens/UpcomingTestScreen'
import { FocusedUpdates } from './FocusedUpdates'

const Stack = createNativeStackNavigator<StackParams>()

export function TabStack({ firstScreen }: { firstScreen: TabScreenName }): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={firstScreen}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedUpdates>{children}</FocusedUpdates>}
    >
      <Stack.Screen name="Syllabus" component={SyllabusScreen} />
      <Stack.Screen name="Revisions" component={RevisionsScreen} />
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Planner" component={PlannerScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="Chapter" component={ChapterScreen} />
      <Stack.Screen name="Topic" component={TopicScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="StudyTime" component={StudyTimeScreen} />
      <Stack.Screen name="ExamPlan" component={ExamPlanScreen} />
      <Stack.Screen name="UpcomingTest" component={UpcomingTestScreen} />
      <Stack.Screen name="MockTest" component={MockTestScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  )
}
