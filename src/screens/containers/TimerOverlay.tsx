import type { Route } from '@react-navigation/native'
import { isEqual } from 'es-toolkit'
import type { ReactNode } from 'react'

import { useAccount, useAccountState } from '../../state/hooks'
import { closeTimerConfirmation } from '../../state/overlayActions'
import { selectTimer } from '../../state/selectors'
import { discardTimer, saveTimer, setTimerPaused, stopTimer } from '../../state/studyActions'
import { MAX_SESSION_MINUTES } from '../../study/studySession'
import { TimerBar } from '../../study/TimerBar'
import { Button } from '../../ui/Button'
import { DurationSheet } from '../../ui/sheets/DurationSheet'

export type RouteTarget = Pick<Route<string>, 'name' | 'params'>

interface TimerOverlayProps {
  focusedRoute: RouteTarget | undefined
  onNavigate(route: RouteTarget): void
}

export function TimerOverlay({ focusedRoute, onNavigate }: TimerOverlayProps): ReactNode {
  const account = useAccount()
  const timer = useAccountState(selectTimer)
  const isConfirming = useAccountState((state) => state.isConfirmingTimer)
  const timerRoute = timer?.topicId
    ? { name: 'Topic', params: { topicId: timer.topicId } }
    : { name: 'StudyTime' }
  const closeConfirmation = (): void => closeTimerConfirmation(account)

  return (
    <>
      {timer && (
        <TimerBar
          timer={timer}
          clock={account.services.clock}
          isHidden={
            focusedRoute?.name === timerRoute.name &&
            isEqual(focusedRoute.params, timerRoute.params)
          }
          onOpen={() => onNavigate(timerRoute)}
          onSetPaused={(isPaused) => setTimerPaused(account, isPaused)}
          onStop={() => stopTimer(account)}
        />
      )}
      {isConfirming && (
        <DurationSheet
          title="How long did you study?"
          message="The timer stopped at 10 hours. If it was left running, correct the time before you save."
          minutes={MAX_SESSION_MINUTES}
          limits={{ min: 1, max: MAX_SESSION_MINUTES }}
          step={30}
          presets={[30, 60, 120, 240]}
          onSave={(minutes) => saveTimer(account, minutes)}
          onClose={closeConfirmation}
        >
          <Button
            variant="danger"
            size="small"
            label="Discard this timer"
            onPress={() => discardTimer(account).then(closeConfirmation)}
          />
        </DurationSheet>
      )}
    </>
  )
}
