import type { AppLifecycle, Clock } from '../src/services/device'
import { MS_PER_MINUTE } from '../src/time/localDate'
import { createEmitter } from './fakes/emitter'

export interface MovableClock extends Clock {
  advanceMinutes(minutes: number): void
  advanceDays(dayCount: number): void
}

/** The system clock plus an offset. Moving it resumes the app, as if that time had passed. */
export function createMovableClock(systemLifecycle: AppLifecycle): {
  clock: MovableClock
  lifecycle: AppLifecycle
} {
  const lifecycle = createEmitter<boolean>()
  systemLifecycle.subscribe(lifecycle.emit)
  let offsetMs = 0

  function advanceMinutes(minutes: number): void {
    offsetMs += minutes * MS_PER_MINUTE
    lifecycle.emit(true)
  }

  const clock: MovableClock = {
    now: () => Date.now() + offsetMs,
    advanceMinutes,
    advanceDays: (dayCount) => advanceMinutes(dayCount * 24 * 60),
  }
  return { clock, lifecycle }
}
