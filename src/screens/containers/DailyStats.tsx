import type { ReactNode } from 'react'

import { StatCard } from '../../home/StatCard'
import { describeNextLevel, getLevelProgress } from '../../progress/xp'
import { useAccount, useAccountState } from '../../state/hooks'
import {
  selectMinutesToday,
  selectProfile,
  selectTimer,
  selectToday,
  selectTotalXp,
} from '../../state/selectors'
import { startTimer } from '../../state/studyActions'
import { describeGoalRemainder } from '../../study/goalRemainder'
import { formatCompactDuration } from '../../text/duration'
import { formatNumber } from '../../text/formatNumber'
import { addDays } from '../../time/localDate'
import { Columns } from '../../ui/Columns'
import { IconButton } from '../../ui/IconButton'
import { useIsNarrow, WIDE_LAYOUT_MIN_WIDTH } from '../../ui/useIsNarrow'
import { useRouter } from '../useRouter'

export function DailyStats(): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const isNarrow = useIsNarrow(WIDE_LAYOUT_MIN_WIDTH)
  const { dailyGoalMin, examDate } = useAccountState(selectProfile)
  const minutesToday = useAccountState(selectMinutesToday)
  const timer = useAccountState(selectTimer)
  const totalXp = useAccountState(selectTotalXp)
  const { level, ratio } = getLevelProgress(totalXp)
  const today = useAccountState(selectToday)
  const isGoalHidden = today === examDate || addDays(today, 1) === examDate
  const goal = formatCompactDuration(dailyGoalMin)

  function describeGoal(): string {
    if (isGoalHidden) return 'No goal today'
    if (!timer) return describeGoalRemainder(dailyGoalMin - minutesToday)
    return isNarrow ? `Goal ${goal} · timer on` : 'Plus your timer'
  }

  return (
    <Columns>
      <StatCard
        label="Studied today"
        value={formatCompactDuration(minutesToday)}
        unit={isGoalHidden ? '' : `of ${goal}`}
        isUnitHidden={isNarrow}
        ratio={minutesToday / dailyGoalMin}
        caption={describeGoal()}
        action={
          !timer && (
            <IconButton
              icon="play-circle"
              size={26}
              color="accent"
              label="Start timer"
              onPress={() => startTimer(account, null)}
            />
          )
        }
        onPress={() => router.navigate('StudyTime')}
      />
      <StatCard
        label={`Level ${level}`}
        value={formatNumber(totalXp)}
        unit="XP"
        caption={describeNextLevel(totalXp)}
        ratio={ratio}
        onPress={() => router.openTab({ screen: 'Progress', params: { section: 'analytics' } })}
      />
    </Columns>
  )
}
