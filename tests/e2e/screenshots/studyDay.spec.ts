import { recordSampleHistory } from '../../../dev/samples/sampleHistory'
import { screenshotTest as test } from '../support/fixtures'

const LONG_HINDI_TITLE =
  'प्रकाश का परावर्तन और अपवर्तन: पाठ्यपुस्तक के सभी उदाहरण और पिछले दस वर्षों के प्रश्न हल करना'

test('planner', async ({ page, phone, captureScreen }) => {
  await phone.openAccount(recordSampleHistory)
  await phone.openTab('Planner')
  await phone.getText('Suggestions').waitFor()
  await captureScreen('planner')
  await phone.pressControl(/^Impulse/)
  await captureScreen('task-sheet')
  await phone.closeSheet()

  await phone.setOnline(false)
  await phone.pressControl('Add task')
  await phone.pressControl('Save task')
  await captureScreen('task-sheet-error')
  await phone.fillField('Title', LONG_HINDI_TITLE)
  await phone.fillField('Estimated minutes (optional)', '240')
  await phone.pressControl(/^Due time/)
  await page.getByLabel('Due time picker').fill('17:00')
  await phone.pressControl(/^Due time/)
  await phone.pressControl(/^Topic \(optional\)/)
  await phone.fillField('Search topics', 'refraction')
  await captureScreen('task-sheet-topic-search')
  await phone.closeSheet('Save task')
  await captureScreen('planner-offline-long-text')
  await phone.dragRow(/^प्रकाश/, -130)
  await captureScreen('planner-swipe')
  await page.mouse.up()
})

test('timer and study sessions', async ({ phone, captureScreen }) => {
  await phone.openAccount(recordSampleHistory)
  await phone.setOnline(false)
  await phone.pressControl('Start timer')
  await phone.pressControl(/^Read NCERT/, 'checkbox')
  await phone.getControl('1 pending change').waitFor()
  await phone.waitForSnackbarTimeout()
  await phone.advanceMinutes(102)
  await phone.getText(/^1:42/).waitFor()
  await captureScreen('home-offline-timer')
  await phone.pressControl(/^Studied today/)
  await captureScreen('study-time')
  await phone.pressControl('Log other study time')
  await captureScreen('study-session-sheet')
  await phone.closeSheet()
  await phone.advanceMinutes(600)
  await phone.getText('How long did you study?').waitFor()
  await captureScreen('timer-cap-sheet')
})
