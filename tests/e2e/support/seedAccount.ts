import type { FakeClock } from '../../../dev/fakes/fakeClock'
import { startHeadlessApp } from '../../../dev/headlessApp'
import { openWebSocket } from '../../../src/services/openWebSocket'
import type { Account } from '../../../src/state/account'
import { closeApp } from '../../../src/state/authActions'
import { completeOnboarding } from '../../../src/state/profileActions'
import { addDays, toLocalDate } from '../../../src/time/localDate'
import type { LocalDate } from '../../../src/time/localDate'
import { createTestServices } from '../../support/testServices'
import { API_URL } from './addresses'

/** The real date, because the server reads the system clock. */
export const TODAY = toLocalDate(Date.now())

export type RecordHistory = (
  account: Account,
  clock: FakeClock,
  today: LocalDate,
) => Promise<unknown>

/** Backs up an onboarded account, 113 days from its exam, with what `recordHistory` adds. */
export async function seedAccount(accountName: string, recordHistory?: RecordHistory) {
  const server = { apiUrl: API_URL, fetch, openSocket: openWebSocket }
  const services = createTestServices({ server, accountName, date: addDays(TODAY, -100) })
  const { app, account } = await startHeadlessApp(services)

  services.network.setOnline(false)
  await completeOnboarding(account, {
    classLevel: '12',
    examDate: addDays(TODAY, 113),
    dailyGoalMin: 360,
  })
  services.clock.setTime(TODAY)
  await recordHistory?.(account, services.clock, TODAY)
  services.network.setOnline(true)
  await account.jobs.sync.runNow()
  await closeApp(app)
}
