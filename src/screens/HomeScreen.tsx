import type { ReactNode } from 'react'

import { QuoteCard } from '../home/QuoteCard'
import { getFirstName } from '../profile/profile'
import { useAccount, useAccountState } from '../state/hooks'
import { selectProfile, selectStreak, selectToday } from '../state/selectors'
import { formatCount } from '../text/formatNumber'
import { Chip } from '../ui/Chip'
import { IconButton } from '../ui/IconButton'
import { Screen } from '../ui/Screen'
import { useIsNarrow } from '../ui/useIsNarrow'
import { DailyStats } from './containers/DailyStats'
import { ExamOverview } from './containers/ExamOverview'
import { NextTests } from './containers/NextTests'
import { SyncBadge } from './containers/SyncBadge'
import { TodayTasks } from './containers/TodayTasks'
import { useRouter } from './useRouter'

export function HomeScreen(): ReactNode {
  const { jobs } = useAccount()
  const router = useRouter()
  const today = useAccountState(selectToday)
  const streak = useAccountState(selectStreak)
  const firstName = getFirstName(useAccountState(selectProfile))
  const isNarrow = useIsNarrow()

  const actions = (
    <>
      <SyncBadge isCompact />
      <Chip
        icon="flame"
        iconColor="warning"
        label={isNarrow ? String(streak) : formatCount(streak, 'day')}
        aria-label={`Streak: ${formatCount(streak, 'day')}`}
        onPress={() => router.openTab({ screen: 'Progress', params: { section: 'analytics' } })}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => router.navigate('Settings')}
      />
    </>
  )
  return (
    <Screen
      icon="home-outline"
      title={firstName && !isNarrow ? `Hi, ${firstName}` : 'Home'}
      actions={actions}
      onRefresh={jobs.sync.runNow}
    >
      <ExamOverview />
      <DailyStats />
      <TodayTasks />
      <NextTests />
      <QuoteCard today={today} />
    </Screen>
  )
}
