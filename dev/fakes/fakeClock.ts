import type { Clock } from '../../src/services/device'
import { MS_PER_MINUTE, toTimestamp } from '../../src/time/localDate'
import type { LocalDate, LocalTime } from '../../src/time/localDate'

export interface FakeClock extends Clock {
  setTime(date: LocalDate, time?: LocalTime): void
  advanceMinutes(minutes: number): void
}

/** Stands still until it is moved. */
export function createFakeClock(
  initialDate: LocalDate,
  initialTime: LocalTime = '10:00',
): FakeClock {
  let now = toTimestamp(initialDate, initialTime)
  return {
    now: () => now,
    setTime(date, time = '10:00') {
      now = toTimestamp(date, time)
    },
    advanceMinutes(minutes) {
      now += minutes * MS_PER_MINUTE
    },
  }
}
