import { useState } from 'react'
import type { ReactNode } from 'react'

import { LevelCard } from '../../analytics/LevelCard'
import {
  CURRENT_WEEK,
  getCalendarRange,
  getPeriodRange,
  requiresPremium,
} from '../../analytics/period'
import { PeriodPicker } from '../../analytics/PeriodPicker'
import { ProficiencyCard } from '../../analytics/ProficiencyCard'
import { StreakCalendar } from '../../analytics/StreakCalendar'
import { StreakCard } from '../../analytics/StreakCard'
import { PremiumLock } from '../../premium/PremiumLock'
import { useAccountState } from '../../state/hooks'
import { useProficiencies } from '../../state/queryHooks'
import {
  selectActiveDates,
  selectHasStudyRecords,
  selectIsPremium,
  selectLongestStreak,
  selectStreak,
  selectToday,
  selectTotalXp,
} from '../../state/selectors'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { useRouter } from '../useRouter'
import { FreeTierAd } from './FreeTierAd'
import { PeriodProgress } from './PeriodProgress'
import { PeriodStudyTime } from './PeriodStudyTime'

export function Analytics(): ReactNode {
  const router = useRouter()
  const today = useAccountState(selectToday)
  const isPremium = useAccountState(selectIsPremium)
  const activeDates = useAccountState(selectActiveDates)
  const streak = useAccountState(selectStreak)
  const longestStreak = useAccountState(selectLongestStreak)
  const totalXp = useAccountState(selectTotalXp)
  const proficiencies = useProficiencies()
  const hasRecords = useAccountState(selectHasStudyRecords)
  const [period, setPeriod] = useState(CURRENT_WEEK)
  const isLocked = !isPremium && requiresPremium(period)
  const range = getPeriodRange(isLocked ? CURRENT_WEEK : period, today)

  if (!hasRecords) {
    return (
      <>
        <EmptyState
          illustration="stopwatch"
          title="Your progress starts here"
          message="Tick a topic or time your study to see your hours, streak and strongest subjects."
          action={
            <Button
              icon="library-outline"
              label="Open syllabus"
              onPress={() => router.openTab({ screen: 'Syllabus' })}
            />
          }
        />
        <FreeTierAd placement="analytics" />
      </>
    )
  }
  return (
    <>
      <PeriodPicker period={period} today={today} onChange={setPeriod} />
      {isLocked ? (
        <PremiumLock onUpgrade={() => router.navigate('Paywall')}>
          <PeriodStudyTime range={range} />
        </PremiumLock>
      ) : (
        <PeriodStudyTime range={range} />
      )}
      {proficiencies && <ProficiencyCard proficiencies={proficiencies} />}
      <StreakCard streak={streak} longestStreak={longestStreak}>
        <StreakCalendar
          activeDates={activeDates}
          range={isPremium ? getCalendarRange(range) : range}
          today={today}
        />
      </StreakCard>
      {!isLocked && <PeriodProgress range={range} />}
      <LevelCard totalXp={totalXp} />
      <FreeTierAd placement="analytics" />
    </>
  )
}
