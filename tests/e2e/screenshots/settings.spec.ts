import { screenshotTest as test } from '../support/fixtures'

const SHEET_BUTTONS = {
  class: /^Class/,
  'exam-date': /^Exam date/,
  'daily-goal': /^Daily goal/,
  'day-start': /^My day starts/,
  reminder: /^Reminder/,
  'sign-out': /^Sign out/,
}

test('settings', async ({ phone, capture }) => {
  await phone.openAccount()
  await phone.tap('Settings')
  await capture('settings')
  for (const [name, buttonName] of Object.entries(SHEET_BUTTONS)) {
    await phone.tap(buttonName)
    await capture(`settings-${name}-sheet`)
    await phone.closeSheet()
  }
  await phone.tap('Delete my data')
  await phone.tap('Delete everything')
  await capture('settings-delete-sheet-error')
  await phone.setOnline(false)
  await capture('settings-delete-sheet-offline')
  await phone.closeSheet()
  await phone.tap('Licences')
  await phone.tap(/^@expo\/vector-icons/)
  await capture('licenses')
})

test('premium screens', async ({ page, phone, capture }) => {
  await phone.openAccount()
  await phone.tap('Settings')
  await phone.tap('Upgrade')
  await capture('paywall')
  await phone.tap(/^Upgrade for/)
  await phone.getControl('Continue').waitFor()
  await capture('paywall-purchased')
  await phone.tap('Continue')

  await phone.tap('Export')
  await capture('export')
  await page.evaluate(() => {
    smaran.fileExporter.sharePdf = () => Promise.reject(new Error('the disk is full'))
  })
  await phone.tap('Export PDF')
  await capture('export-error')
  await phone.tap('Back')

  await phone.tap(/^Revision intervals/)
  await capture('intervals')
  await phone.fillField('Days between revisions', '2, 5, 5')
  await phone.tap('Save intervals')
  await capture('intervals-error')
})

test('purchases that do not complete', async ({ page, phone, capture }) => {
  await phone.openAccount()
  await phone.tap('Settings')
  await phone.tap('Upgrade')
  for (const failure of ['cancelled', 'refused', 'not_found', 'unavailable'] as const) {
    await page.evaluate((reason) => {
      smaran.billing.failure = reason
    }, failure)
    await phone.tap(/^Upgrade for/)
    await capture(`paywall-${failure}`)
  }
  await phone.setOnline(false)
  await capture('paywall-offline')
  await phone.setOnline(true)

  await page.evaluate(() => {
    smaran.billing.failure = null
  })
  const statusByOutcome = { invalid: 422, other_account: 409, unverified: 503 }
  for (const [outcome, status] of Object.entries(statusByOutcome)) {
    await page.route('**/premium/verify', (route) => route.fulfill({ status, json: {} }))
    await phone.tap(/^Upgrade for/)
    await page.getByRole('progressbar').waitFor({ state: 'hidden' })
    await capture(`paywall-${outcome}`)
  }
})

test('a store that has not answered', async ({ page, phone, capture }) => {
  await phone.openAccount()
  await page.evaluate(() => {
    smaran.billing.getOffer = () => new Promise(() => {})
  })
  await phone.tap('Settings')
  await phone.tap('Upgrade')
  await capture('paywall-loading')
})
