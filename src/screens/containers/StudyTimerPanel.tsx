import { useState } from 'react'
import type { ReactNode } from 'react'

import { useAccount, useAccountState } from '../../state/hooks'
import { selectTimer } from '../../state/selectors'
import { setTimerPaused, startTimer, stopTimer } from '../../state/studyActions'
import { TimerCard } from '../../study/TimerCard'
import type { TimerDialProps } from '../../study/TimerDial'
import { StudySessionEditor } from './StudySessionEditor'

interface StudyTimerPanelProps extends Pick<TimerDialProps, 'getProgress'> {
  topicId: string | null
}

export function StudyTimerPanel({ topicId, getProgress }: StudyTimerPanelProps): ReactNode {
  const account = useAccount()
  const timer = useAccountState(selectTimer)
  const [isLogging, setIsLogging] = useState(false)
  return (
    <>
      <TimerCard
        topicId={topicId}
        timer={timer}
        clock={account.services.clock}
        getProgress={getProgress}
        onStart={() => startTimer(account, topicId)}
        onSetPaused={(isPaused) => setTimerPaused(account, isPaused)}
        onStop={() => stopTimer(account)}
        onLogMinutes={() => setIsLogging(true)}
      />
      {isLogging && <StudySessionEditor topicId={topicId} onClose={() => setIsLogging(false)} />}
    </>
  )
}
