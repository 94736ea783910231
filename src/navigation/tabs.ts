import type { TabScreenName } from '../screens/routes'
import type { IconName } from '../ui/Icon'

export const TABS: { screen: TabScreenName; icon: IconName }[] = [
  { screen: 'Syllabus', icon: 'library-outline' },
  { screen: 'Revisions', icon: 'repeat' },
  { screen: 'Home', icon: 'home-outline' },
  { screen: 'Planner', icon: 'calendar-outline' },
  { screen: 'Progress', icon: 'stats-chart-outline' },
]
