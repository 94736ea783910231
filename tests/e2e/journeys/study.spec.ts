import { expect } from '@playwright/test'

import { recordSampleTasks } from '../../../dev/samples/sampleTasks'
import { journeyTest as test } from '../support/fixtures'
import type { Phone } from '../support/phone'

async function completeImpulse(phone: Phone) {
  await phone.openChapter('Laws of Motion')
  await phone.pressControl(/^Impulse/, 'checkbox')
  await phone.getControl(/^Impulse.*Revise/).waitFor()
}

async function reconnectWithPendingChange(phone: Phone) {
  await phone.getControl('1 pending change').waitFor()
  await phone.setOnline(true)
}

async function openMockTestForm(phone: Phone) {
  await phone.openTab('Progress')
  await phone.pressControl('Mock tests', 'radio')
  await phone.pressControl('Add test')
}

test('a new student completes a topic', async ({ phone }) => {
  await phone.openApp()
  await phone.signIn()
  await phone.pressControl('Save and start')

  await completeImpulse(phone)

  await expect(phone.getControl(/^Impulse/, 'checkbox')).toBeChecked()
})

test('a revision reaches a second phone at its sign-in', async ({ phone, secondPhone }) => {
  await phone.openAccount()
  await completeImpulse(phone)
  await phone.advanceDays(1)
  await phone.openTab('Revisions')
  await phone.pressControl(/^Done: Impulse/)

  await secondPhone.openApp()
  await secondPhone.advanceDays(1)
  await secondPhone.signIn()

  await expect(secondPhone.getControl('Level 1, 15 XP, 85 XP to level 2')).toBeVisible()
})

test.describe('an open second phone', () => {
  test.beforeEach(async ({ phone, secondPhone }) => {
    await phone.openAccount()
    await secondPhone.openApp()
    await secondPhone.signIn()
    await phone.setOnline(false)
  })

  test('receives a timer that was saved offline', async ({ phone, secondPhone }) => {
    await phone.pressControl('Start timer')
    await phone.getControl('Stop timer').waitFor()
    await phone.advanceMinutes(30)
    await phone.pressControl('Stop timer')

    await reconnectWithPendingChange(phone)

    await expect(secondPhone.getControl(/^Studied today, 30 m/)).toBeVisible()
  })

  test('receives a task that was saved offline', async ({ phone, secondPhone }) => {
    await phone.openTab('Planner')
    await phone.pressControl('Add task')
    await phone.fillField('Title', 'Solve 40 questions')
    await phone.closeSheet('Save task')

    await reconnectWithPendingChange(phone)

    await expect(secondPhone.getControl('Solve 40 questions', 'checkbox')).toBeVisible()
  })

  test('receives a mock test that was saved offline', async ({ phone, secondPhone }) => {
    await openMockTestForm(phone)
    await phone.fillField('Name', 'Full test 1')
    await phone.fillField('Total score', '548')
    await phone.closeSheet('Save test')

    await reconnectWithPendingChange(phone)

    await secondPhone.openTab('Progress')
    await secondPhone.pressControl('Mock tests', 'radio')
    await expect(secondPhone.getControl(/^Full test 1.*548/)).toBeVisible()
  })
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

test('a swipe to the left deletes a task', async ({ phone }) => {
  await phone.openAccount((account, _clock, today) => recordSampleTasks(account, today))
  await phone.openTab('Planner')
  await phone.getText('Suggestions').waitFor()

  await phone.dragRow(/^Read NCERT/, -120)
  await phone.page.mouse.up()

  await expect(phone.getText('Task deleted')).toBeVisible()
})
