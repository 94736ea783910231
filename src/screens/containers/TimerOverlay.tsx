import type { Route } from '@react-navigation/native'
import { isEqual } from 'es-toolkit'
import type { ReactNode } from 'react'

import { useAccount, useAccountState } from '../../state/hooks'
import { closeTimerConfirmation } from '../../state/overlayActions'
import { selectTimer } from '../../state/selectors'
import { discardTimer, saveTimer, setTimerPaused, stopTimer } from '../../state/studyActions'
import { TimerBar } from '../../study/TimerBar'
import { TimerCapSheet } from '../../study/TimerCapSheet'

export type RouteTarget = Pick<Route<string>, 'name' | 'params'>

interface TimerOverlayProps {
  focusedRoute: RouteTarget | undefined
  onNavigate(route: RouteTarget): void
}

export function TimerOverlay({ focusedRoute, onNavigate }: TimerOverlayProps): ReactNode {
  const account = useAccount()
  const timer = useAccountState(selectTimer)
  const timerToConfirm = useAccountState((state) => state.timerToConfirm)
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
      {timerToConfirm && (
        <TimerCapSheet
          timer={timerToConfirm}
          onSave={(minutes) => saveTimer(account, minutes)}
          onDiscard={() => discardTimer(account).then(closeConfirmation)}
          onClose={closeConfirmation}
        />
      )}
    </>
  )
}
