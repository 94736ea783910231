import { expect } from '@playwright/test'

import { recordSampleTasks } from '../../../dev/samples/sampleTasks'
import { journeyTest as test } from '../support/fixtures'
import type { Phone } from '../support/phone'

async function openMockTestForm(phone: Phone) {
  await phone.openTab('Progress')
  await phone.pressControl('Mock tests', 'radio')
  await phone.pressControl('Add test')
}

test('a topic ticked, then revised the next day, reaches a second phone', async ({
  phone,
  secondPhone,
}) => {
  await phone.openApp()
  await phone.signIn()
  await phone.pressControl('Save and start')

  await phone.openChapter('Laws of Motion')
  await phone.pressControl(/^Impulse/, 'checkbox')
  await expect(phone.getControl(/^Impulse/, 'checkbox')).toBeChecked()
  await phone.advanceDays(1)
  await phone.openTab('Revisions')
  await phone.pressControl(/^Done: Impulse/)
  await secondPhone.openApp()
  await secondPhone.advanceDays(1)
  await secondPhone.signIn()

  await expect(secondPhone.getControl('Level 1, 15 of 100 XP')).toBeVisible()
})

test('a timer, a task and a mock test saved offline reach an open second phone', async ({
  phone,
  secondPhone,
}) => {
  await phone.openAccount()
  await secondPhone.openApp()
  await secondPhone.signIn()
  await phone.setOnline(false)

  await phone.pressControl('Start timer')
  await phone.getControl('Stop timer').waitFor()
  await phone.advanceMinutes(30)
  await phone.pressControl('Stop timer')
  await phone.openTab('Planner')
  await phone.pressControl('Add task')
  await phone.fillField('Title', 'Solve 40 questions')
  await phone.closeSheet('Save task')
  await openMockTestForm(phone)
  await phone.fillField('Name', 'Full test 1')
  await phone.fillField('Total score', '548')
  await phone.closeSheet('Save test')
  await expect(phone.getControl('3 pending changes')).toBeVisible()
  await phone.setOnline(true)

  await expect(secondPhone.getControl(/^Studied today, 30 m/)).toBeVisible()
  await expect(secondPhone.getControl('Solve 40 questions', 'checkbox')).toBeVisible()
  await secondPhone.openTab('Progress')
  await secondPhone.pressControl('Mock tests', 'radio')
  await expect(secondPhone.getControl(/^Full test 1.*548/)).toBeVisible()
})

test('a refused Save scrolls its error into view on a small phone', async ({ page, phone }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  await phone.openAccount()
  await openMockTestForm(phone)
  await phone.fillField('Name', 'Full test 1')
  await phone.fillField('Physics correct', 'x')

  await phone.pressControl('Save test')

  await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 })
})

test('a swipe to the right completes a task', async ({ phone }) => {
  await phone.openAccount((account, _clock, today) => recordSampleTasks(account, today))
  await phone.openTab('Planner')
  await phone.getText('Suggestions').waitFor()

  await phone.dragRow(/^Read NCERT/, 120)
  await phone.page.mouse.up()

  await expect(phone.getControl(/^Read NCERT/, 'checkbox')).toBeChecked()
})
