import { recordSampleHistory } from '../../../dev/samples/sampleHistory'
import { completeRevisions } from '../../../src/state/revisionActions'
import { selectDailyPlan } from '../../../src/state/selectors'
import { completeTopics, recordPriorStudy } from '../../../src/state/topicActions'
import { TOPICS } from '../../../src/syllabus/syllabus'
import { screenshotTest as test } from '../support/fixtures'

test('home and the exam plan', async ({ phone, captureScreen }) => {
  await phone.openAccount(recordSampleHistory)
  await captureScreen('home')
  await phone.pressControl(/^NEET/)
  await captureScreen('exam-plan')
  await phone.pressControl('Daily revision limit')
  await captureScreen('revision-limit-sheet')
  await phone.closeSheet()
  await phone.pressControl('Add upcoming test')
  await phone.pressControl('Save test')
  await captureScreen('upcoming-test-sheet-error')
  await phone.closeSheet()
  await phone.pressControl(/Part test 7/)
  await phone.pressControl(/^Current Electricity/)
  await captureScreen('upcoming-test')
  await phone.pressControl('Back')
  await phone.pressControl('Daily revision limit')
  await phone.pressControl('2 h', 'radio')
  await phone.closeSheet('Save')
  await phone.pressControl('Daily revision limit')
  await captureScreen('revision-limit-sheet-custom')
})

test('revisions', async ({ page, phone, captureScreen }) => {
  await phone.openAccount(recordSampleHistory)
  await phone.openTab('Revisions')
  await captureScreen('revisions')
  await phone.pressControl(/Revision \d of 3/)
  await captureScreen('revision-sheet')
  await phone.closeSheet()

  await page.evaluate(() => {
    smaran.notifier.currentPermission = 'denied'
  })
  await phone.advanceDays(9)
  await captureScreen('revisions-backlog-notifications-denied')
  await phone.pressControl('Catch up')
  await captureScreen('backlog-sheet')
  await phone.closeSheet()
  await phone.openTab('Home')
  await captureScreen('home-backlog')
  await phone.pressControl(/^NEET/)
  await captureScreen('exam-plan-behind')
  await phone.pressControl(/^How was Part test 7/)
  await captureScreen('upcoming-test-passed')
  await phone.openTab('Planner')
  await phone.getText('Suggestions').waitFor()
  await captureScreen('planner-overdue')
  await phone.openTab('Revisions')
  await phone.pressControl(/^Done: /)
  await phone.waitForSnackbarTimeout()
  await phone.pressControl('Catch up')
  await captureScreen('backlog-sheet-partly-revised')
})

test('a finished revision list', async ({ phone, captureScreen }) => {
  await phone.openAccount(async (account, clock, today) => {
    await recordSampleHistory(account, clock, today)
    const { dueRevisions } = selectDailyPlan(account.store.getState())
    await completeRevisions(
      account,
      dueRevisions.map(({ topic }) => topic),
    )
  })
  await phone.openTab('Revisions')
  await captureScreen('revisions-due-done')
  await phone.pressControl('Exam plan')
  await phone.pressControl('Daily revision limit')
  await phone.pressControl('1 h', 'radio')
  await phone.closeSheet('Save')
  await phone.pressControl('Back')
  await captureScreen('revisions-done')
})

test('the days around the exam', async ({ phone, captureScreen }) => {
  await phone.openAccount((account) => recordPriorStudy(account, TOPICS.slice(0, 300)))
  await phone.advanceDays(100)
  await phone.pressControl(/^NEET/)
  await captureScreen('exam-plan-shortfall')
  await phone.pressControl('Back')
  await phone.openTab('Revisions')
  await captureScreen('revisions-extra')
  await phone.openTab('Home')
  await phone.advanceDays(12)
  await captureScreen('home-exam-tomorrow')
  await phone.advanceDays(1)
  await captureScreen('home-exam-today')
  await phone.pressControl(/^NEET/)
  await phone.advanceDays(1)
  await captureScreen('exam-plan-passed')
  await phone.pressControl('Back')
  await captureScreen('home-exam-passed')
})

test('everything completed', async ({ phone, captureScreen }) => {
  await phone.openAccount((account) => completeTopics(account, TOPICS))
  await captureScreen('home-completed')
  await phone.pressControl(/^NEET/)
  await captureScreen('exam-plan-completed')
  await phone.openTab('Revisions')
  await captureScreen('revisions-capped-forecast')
})

test('a day with nothing due', async ({ phone, captureScreen }) => {
  await phone.openAccount((account) => completeTopics(account, TOPICS.slice(0, 8)))
  await phone.openTab('Revisions')
  await captureScreen('revisions-none-due')
  await phone.openTab('Progress')
  await phone.getText('Proficiency').waitFor()
  await captureScreen('analytics-first-day')
})
