import { screenshotTest as test } from '../support/fixtures'

const SHEET_BUTTONS = {
  class: /^Class/,
  'exam-date': /^Exam date/,
  'daily-goal': /^Daily goal/,
  'day-start': /^My day starts/,
  reminder: /^Reminder/,
  'sign-out': /^Sign out/,
}

test('settings', async ({ phone, captureScreen }) => {
  await phone.openAccount()
  await phone.pressControl('Settings')
  await captureScreen('settings')
  for (const [name, buttonName] of Object.entries(SHEET_BUTTONS)) {
    await phone.pressControl(buttonName)
    await captureScreen(`settings-${name}-sheet`)
    await phone.closeSheet()
  }
  await phone.pressControl('Delete my data')
  await phone.setOnline(false)
  await captureScreen('settings-delete-sheet-offline')
  await phone.setOnline(true)
  await phone.pressControl('Delete everything')
  await captureScreen('settings-delete-sheet-error')
  await phone.closeSheet()
  await phone.pressControl('Licences')
  await phone.pressControl(/^Ionicons/)
  await captureScreen('licenses')
})

test('premium screens', async ({ page, phone, captureScreen }) => {
  await phone.openAccount()
  await phone.pressControl('Settings')
  await phone.pressControl('Upgrade')
  await captureScreen('paywall')
  await phone.pressControl(/^Upgrade for/)
  await phone.getControl('Continue').waitFor()
  await captureScreen('paywall-purchased')
  await phone.pressControl('Continue')
  await captureScreen('settings-premium')
  await phone.pressControl('Delete my data')
  await captureScreen('settings-delete-sheet-premium')
  await phone.closeSheet()

  await phone.pressControl('Export')
  await captureScreen('export')
  await page.evaluate(() => {
    smaran.fileExporter.sharePdf = () => Promise.reject(new Error('the disk is full'))
  })
  await phone.pressControl('Export PDF')
  await captureScreen('export-error')
  await phone.pressControl('Back')

  await phone.pressControl(/^Revision intervals/)
  await captureScreen('intervals')
  await phone.fillField('Days between revisions', '2, 5, 5')
  await phone.pressControl('Save intervals')
  await captureScreen('intervals-error')
})

test('purchases that do not complete', async ({ page, phone, captureScreen }) => {
  await phone.openAccount()
  await phone.pressControl('Settings')
  await phone.pressControl('Upgrade')
  for (const failure of ['cancelled', 'refused', 'not_found', 'unavailable'] as const) {
    await page.evaluate((reason) => {
      smaran.billing.failure = reason
    }, failure)
    await phone.pressControl(/^Upgrade for/)
    await captureScreen(`paywall-${failure}`)
  }
  await phone.setOnline(false)
  await captureScreen('paywall-offline')
  await phone.setOnline(true)

  await page.evaluate(() => {
    smaran.billing.failure = null
  })
  const statusByOutcome = { invalid: 422, other_account: 409, unverified: 503 }
  for (const [outcome, status] of Object.entries(statusByOutcome)) {
    await page.route('**/premium/verify', (route) => route.fulfill({ status, json: {} }))
    await phone.pressControl(/^Upgrade for/)
    await page.getByRole('progressbar').waitFor({ state: 'hidden' })
    await captureScreen(`paywall-${outcome}`)
  }
})

test('a store that has not answered', async ({ page, phone, captureScreen }) => {
  await phone.openAccount()
  await page.evaluate(() => {
    smaran.billing.getOffer = () => new Promise(() => {})
  })
  await phone.pressControl('Settings')
  await phone.pressControl('Upgrade')
  await captureScreen('paywall-loading')
})
