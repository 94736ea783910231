import { startHeadlessApp } from '../../dev/headlessApp'
import { closeApp } from '../../src/state/authActions'
import { completeOnboarding } from '../../src/state/profileActions'
import { createTestServices } from './testServices'
import type { TestServiceOptions, TestServices } from './testServices'

export type TestDevice = Awaited<ReturnType<typeof createDeviceFromServices>>

/** Starts the app without screens on `services`, and onboards an account that is new. */
export async function createDeviceFromServices(services: TestServices) {
  const { app, account } = await startHeadlessApp(services)
  if (account.store.getState().profile.examDate === null) {
    await completeOnboarding(account, {
      classLevel: '12',
      examDate: '2027-05-02',
      dailyGoalMin: 360,
    })
    await account.jobs.sync.runNow()
  }
  return {
    app,
    account,
    services,
    getState: account.store.getState,
    syncNow: account.jobs.sync.runNow,
    close: () => closeApp(app),
  }
}

/** A new phone on 9 January 2027: Class 12, exam on 2 May, a 6-hour goal. */
export function createDevice(options?: TestServiceOptions) {
  return createDeviceFromServices(createTestServices(options))
}
