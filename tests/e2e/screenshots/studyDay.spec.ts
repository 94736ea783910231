import { recordSampleHistory } from '../../../dev/samples/sampleHistory'
import { screenshotTest as test } from '../support/fixtures'

const LONG_HINDI_TITLE =
  'प्रकाश का परावर्तन और अपवर्तन: पाठ्यपुस्तक के सभी उदाहरण और पिछले दस वर्षों के प्रश्न हल करना'

test('planner', async ({ page, phone, capture }) => {
  await phone.openAccount(recordSampleHistory)
  await phone.openTab('Planner')
  await phone.getText('Suggestions').waitFor()
  await capture('planner')
  await phone.tap(/^Impulse/)
  await capture('task-sheet')
  await phone.closeSheet()

  await phone.setOnline(false)
  await phone.tap('Add task')
  await phone.tap('Save task')
  await capture('task-sheet-error')
  await phone.fillField('Title', LONG_HINDI_TITLE)
  await phone.fillField('Estimated minutes (optional)', '240')
  await phone.tap(/^Topic \(optional\)/)
  await phone.fillField('Search topics', 'refraction')
  await capture('task-sheet-topic-search')
  await phone.closeSheet('Save task')
  await phone.dragRow(/^Read NCERT/, -100)
  await capture('planner-offline-long-text-swipe')
  await page.mouse.up()
})

test('timer and study sessions', async ({ phone, capture }) => {
  await phone.openAccount(recordSampleHistory)
  await phone.setOnline(false)
  await phone.tap('Start timer')
  await phone.tap(/^Read NCERT/, 'checkbox')
  await phone.getControl('1 pending change').waitFor()
  await phone.advanceMinutes(102)
  await capture('home-offline-timer')
  await phone.tap(/^Studied today/)
  await capture('study-time')
  await phone.tap('Log minutes instead')
  await capture('study-session-sheet')
  await phone.closeSheet()
  await phone.advanceMinutes(600)
  await phone.getText('How long did you study?').waitFor()
  await capture('timer-cap-sheet')
})
