import type { Page } from '@playwright/test'

import type { FakeBilling } from '../../../dev/fakes/fakeBilling'
import { createDevCredential } from '../../../dev/fakes/fakeGoogleSignIn'
import type { FakeNotifier } from '../../../dev/fakes/fakeNotifier'
import type { MovableClock } from '../../../dev/movableClock'
import type { Services } from '../../../src/services/services'
import { MS_PER_MINUTE, toTimestamp } from '../../../src/time/localDate'
import { seedAccount, TODAY } from './seedAccount'
import type { RecordHistory } from './seedAccount'

declare global {
  /** Set by the dev entry point. */
  const smaran: Services & { billing: FakeBilling; clock: MovableClock; notifier: FakeNotifier }
}

type Role = Parameters<Page['getByRole']>[0]

/** Drives the browser preview as one student's phone. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly accountName: string,
  ) {}

  /** Opens the app with its clock at 4:20 pm, so that no test crosses midnight. */
  async openApp() {
    await this.page.goto('/')
    await this.getControl('Continue with Google').waitFor()
    await this.advanceMinutes(Math.ceil((toTimestamp(TODAY, '16:20') - Date.now()) / MS_PER_MINUTE))
  }

  /** Skips the account chooser, since each test has an account of its own. */
  async signIn() {
    await this.page.evaluate((credential) => {
      smaran.googleSignIn.requestCredential = async () => credential
    }, createDevCredential(this.accountName))
    await this.pressControl('Continue with Google')
  }

  /** Seeds the account, signs in and waits for Home. */
  async openAccount(recordHistory?: RecordHistory) {
    await Promise.all([seedAccount(this.accountName, recordHistory), this.openApp()])
    await this.signIn()
    await this.getControl('Home', 'tab').waitFor()
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).first()
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first()
  }

  pressControl(name: string | RegExp, role?: Role) {
    return this.getControl(name, role).click()
  }

  fillField(label: string, text: string) {
    return this.getControl(label, 'textbox').fill(text)
  }

  openTab(name: string) {
    return this.pressControl(name, 'tab')
  }

  async openChapter(title: string) {
    await this.openTab('Syllabus')
    await this.pressControl(new RegExp(`^${title},`))
  }

  /** Taps the button that closes the open sheet, and waits until the sheet has gone. */
  async closeSheet(buttonName: string | RegExp = 'Close') {
    await this.pressControl(buttonName)
    await this.page.getByRole('dialog').waitFor({ state: 'detached' })
  }

  async waitForSnackbarTimeout() {
    await this.getControl('Undo').waitFor()
    await this.getControl('Undo').waitFor({ state: 'detached' })
  }

  /** Drags a row horizontally by `distance` pixels and keeps holding it. */
  async dragRow(name: RegExp, distance: number) {
    const row = this.getControl(name)
    await row.hover()
    const { x, y, width, height } = (await row.boundingBox())!
    await this.page.mouse.down()
    await this.page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 })
  }

  /** Keeps snackbars, celebrations and tooltips on screen while screenshots are taken. */
  disableLongTimeouts() {
    return this.page.evaluate(() => {
      const { setTimeout } = window
      Object.assign(window, {
        setTimeout: (callback: () => void, delayMs = 0) =>
          delayMs < 2000 && setTimeout(callback, delayMs),
      })
    })
  }

  advanceMinutes(minutes: number) {
    return this.page.evaluate((value) => smaran.clock.advanceMinutes(value), minutes)
  }

  advanceDays(dayCount: number) {
    return this.page.evaluate((value) => smaran.clock.advanceDays(value), dayCount)
  }

  setOnline(isOnline: boolean) {
    return this.page.context().setOffline(!isOnline)
  }
}
