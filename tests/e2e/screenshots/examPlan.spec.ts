import { recordSampleHistory } from '../../../dev/samples/sampleHistory'
import { completeTopics, recordPriorStudy } from '../../../src/state/topicActions'
import { TOPICS } from '../../../src/syllabus/syllabus'
import { screenshotTest as test } from '../support/fixtures'

test('home and the exam plan', async ({ phone, capture }) => {
  await phone.openAccount(recordSampleHistory)
  await capture('home')
  await phone.tap(/^NEET/)
  await capture('exam-plan')
  await phone.tap('Daily revision limit')
  await capture('revision-limit-sheet')
  await phone.closeSheet()
  await phone.tap('Add upcoming test')
  await phone.tap('Save test')
  await capture('upcoming-test-sheet-error')
  await phone.closeSheet()
  await phone.tap(/Part test 7/)
  await capture('upcoming-test')
})

test('revisions', async ({ page, phone, capture }) => {
  await phone.openAccount(recordSampleHistory)
  await phone.openTab('Revisions')
  await capture('revisions')
  await phone.tap(/Revision \d of 3/)
  await capture('revision-sheet')
  await phone.closeSheet()

  await page.evaluate(() => {
    smaran.notifier.currentPermission = 'denied'
  })
  await phone.advanceDays(9)
  await capture('revisions-backlog-notifications-denied')
  await phone.tap('Catch up')
  await capture('backlog-sheet')
  await phone.closeSheet()
  await phone.openTab('Home')
  await capture('home-backlog')
})

test('the days around the exam', async ({ phone, capture }) => {
  await phone.openAccount((account) => recordPriorStudy(account, TOPICS.slice(0, 300)))
  await phone.advanceDays(100)
  await phone.tap(/^NEET/)
  await capture('exam-plan-shortfall')
  await phone.tap('Back')
  await phone.openTab('Revisions')
  await capture('revisions-extra')
  await phone.openTab('Home')
  await phone.advanceDays(12)
  await capture('home-exam-tomorrow')
  await phone.advanceDays(1)
  await capture('home-exam-today')
  await phone.tap(/^NEET/)
  await phone.advanceDays(1)
  await capture('exam-plan-passed')
  await phone.tap('Back')
  await capture('home-exam-passed')
})

test('everything completed', async ({ phone, capture }) => {
  await phone.openAccount((account) => completeTopics(account, TOPICS))
  await capture('home-completed')
  await phone.tap(/^NEET/)
  await capture('exam-plan-completed')
  await phone.openTab('Revisions')
  await capture('revisions-none-due')
})
