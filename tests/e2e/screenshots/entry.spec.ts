import { saveSetting } from '../../../src/state/profileActions'
import { screenshotTest as test } from '../support/fixtures'

test('sign-in, restore and onboarding', async ({ page, phone, captureScreen }) => {
  await phone.openApp()
  await captureScreen('welcome')
  await phone.setOnline(false)
  await phone.signIn()
  await phone.getControl('Retry').waitFor()
  await captureScreen('welcome-error')

  const pullFailure = Promise.withResolvers<void>()
  await page.route('**/sync/pull*', (route) => pullFailure.promise.then(() => route.abort()))
  await phone.setOnline(true)
  await phone.pressControl('Retry')
  await phone.getText('Getting your account ready').waitFor()
  await captureScreen('restore-loading')
  pullFailure.resolve()
  await phone.setOnline(false)
  await phone.getControl('Retry').waitFor()
  await captureScreen('restore-error')

  await page.unrouteAll()
  await phone.setOnline(true)
  await phone.getText('Set up your plan').waitFor()
  await captureScreen('onboarding')
  await phone.fillField('Daily goal', '20 h')
  await phone.pressControl('Save and start')
  await captureScreen('onboarding-error')
})

test('a database that does not open', async ({ page, phone, captureScreen }) => {
  await phone.openApp()
  await page.evaluate(() => {
    smaran.databaseFiles.open = () => Promise.reject(new Error('disk I/O error'))
  })
  await phone.signIn()
  await phone.getControl('Retry').waitFor()
  await captureScreen('storage-error')
  await phone.pressControl('Start again from my backup')
  await captureScreen('storage-replace-sheet')
})

test('a screen that throws', async ({ page, phone, captureScreen }) => {
  await phone.openAccount()
  await page.evaluate(() => {
    smaran.adSlot.loadAd = () => {
      throw new Error('ad slot crashed')
    }
  })
  await phone.openTab('Syllabus')
  await phone.getControl('Retry').waitFor()
  await captureScreen('render-error')
})

test('a long account name', async ({ phone, captureScreen }) => {
  const value = 'Longfirstnameofaspirant Secondname Familyname'
  await phone.openAccount((account) => saveSetting(account, { name: 'displayName', value }))
  await captureScreen('home-long-name')
  await phone.pressControl('Settings')
  await phone.setOnline(false)
  await captureScreen('settings-long-name-offline')
})

test('an account with nothing recorded', async ({ phone, captureScreen }) => {
  await phone.openAccount()
  await captureScreen('home-empty')
  await phone.pressControl(/^NEET/)
  await captureScreen('exam-plan-empty')
  await phone.pressControl('Back')
  await phone.pressControl(/^Studied today/)
  await captureScreen('study-time-empty')
  await phone.openTab('Revisions')
  await captureScreen('revisions-empty')
  await phone.openTab('Planner')
  await captureScreen('planner-empty')
  await phone.openTab('Progress')
  await captureScreen('analytics-empty')
  await phone.pressControl('Mock tests', 'radio')
  await captureScreen('mock-tests-empty')
  await phone.openTab('Planner')
  await phone.pressControl(/^Add(?! task$)/)
  await phone.pressControl(/^Study: /, 'checkbox')
  await phone.waitForSnackbarTimeout()
  await captureScreen('planner-study-task-done')
})
