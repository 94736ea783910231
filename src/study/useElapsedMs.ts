import { useEffect, useState } from 'react'

import type { Clock } from '../services/device'
import { getElapsedMs } from './timer'
import type { StudyTimer } from './timer'

/** Keeps the current second in local state, so a running timer renders only its caller. */
export function useElapsedMs(timer: StudyTimer, clock: Clock): number {
  const [now, setNow] = useState(() => clock.now())
  const { runningSince } = timer

  useEffect(() => {
    if (runningSince === null) return
    const interval = setInterval(() => setNow(clock.now()), 1000)
    return () => clearInterval(interval)
  }, [clock, runningSince])

  return getElapsedMs(timer, now)
}
