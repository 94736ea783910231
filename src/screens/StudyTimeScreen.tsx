import { groupBy } from 'es-toolkit'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { useAccountState } from '../state/hooks'
import { useStudySessions } from '../state/queryHooks'
import {
  selectMinutesToday,
  selectProfile,
  selectStudyMinutes,
  selectTimer,
  selectToday,
} from '../state/selectors'
import { sumMinutes } from '../study/studySession'
import type { StudySession } from '../study/studySession'
import { StudySessionList } from '../study/StudySessionList'
import { getStudyTitle } from '../study/studyTitle'
import { getGoalProgress } from '../study/timerProgress'
import { formatCompactDuration, formatDuration } from '../text/duration'
import { formatRelativeDate } from '../time/formatDate'
import { EmptyState } from '../ui/EmptyState'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { ListScreen } from '../ui/ListScreen'
import { ProgressBar } from '../ui/ProgressBar'
import { SectionHeader } from '../ui/SectionHeader'
import { StudySessionEditor } from './containers/StudySessionEditor'
import { StudyTimerPanel } from './containers/StudyTimerPanel'
import { useRouter } from './useRouter'

const DATES_PER_PAGE = 30

export function StudyTimeScreen(): ReactNode {
  const router = useRouter()
  const today = useAccountState(selectToday)
  const minutesToday = useAccountState(selectMinutesToday)
  const { dailyGoalMin, dayStartTime } = useAccountState(selectProfile)
  const timer = useAccountState(selectTimer)
  const studyDates = [...useAccountState(selectStudyMinutes).keys()].sort()
  const [dateCount, setDateCount] = useState(DATES_PER_PAGE)
  const visibleDates = studyDates.slice(-dateCount)
  const sessions = useStudySessions({
    startDate: visibleDates[0] ?? today,
    endDate: visibleDates.at(-1) ?? today,
  })
  const [editedSession, setEditedSession] = useState<StudySession | null>(null)

  return (
    <ListScreen
      title="Study time"
      onBack={router.goBack}
      items={Object.entries(groupBy(sessions ?? [], (session) => session.recordedOn))}
      getKey={([date]) => date}
      renderItem={([date, dateSessions]) => (
        <>
          <SectionHeader
            title={`${formatRelativeDate(date, today)} · ${formatDuration(sumMinutes(dateSessions))}`}
          />
          <StudySessionList
            sessions={dateSessions}
            getRowTitle={(session) => getStudyTitle(session.topicId)}
            onEdit={setEditedSession}
          />
        </>
      )}
      onEndReached={() => setDateCount(visibleDates.length + DATES_PER_PAGE)}
      overlay={
        editedSession && (
          <StudySessionEditor session={editedSession} onClose={() => setEditedSession(null)} />
        )
      }
    >
      <GlassCard>
        <Figure
          label={timer ? 'Studied earlier today' : 'Studied today'}
          value={formatCompactDuration(minutesToday)}
          unit={`of your ${formatDuration(dailyGoalMin)} goal`}
        />
        <ProgressBar ratio={minutesToday / dailyGoalMin} />
      </GlassCard>
      <StudyTimerPanel
        topicId={timer?.topicId ?? null}
        getProgress={(runningTimer, now) =>
          getGoalProgress(runningTimer, now, {
            savedMinutes: minutesToday,
            dailyGoalMin,
            dayStartTime,
          })
        }
      />
      {sessions?.length === 0 && (
        <EmptyState
          illustration="stopwatch"
          title="No study time yet"
          message="Your study sessions will be listed here. Coaching and school hours count too."
        />
      )}
    </ListScreen>
  )
}
