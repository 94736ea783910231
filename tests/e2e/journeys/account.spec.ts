import { expect } from '@playwright/test'
import { readFile } from 'node:fs/promises'

import type { Account } from '../../../src/state/account'
import { saveNote } from '../../../src/state/noteActions'
import { completeTopics } from '../../../src/state/topicActions'
import { getTopic } from '../../../src/syllabus/syllabus'
import { journeyTest as test } from '../support/fixtures'

const TOPIC_ID = 'physics-laws-of-motion-impulse'

async function recordTopicWithNote(account: Account) {
  await completeTopics(account, [getTopic(TOPIC_ID)])
  await saveNote(account, TOPIC_ID, { text: 'Area under the F-t graph', sourceVersions: {} })
}

test('a student who buys premium can export a spreadsheet', async ({ phone }) => {
  await phone.openAccount(recordTopicWithNote)

  await phone.pressControl('Settings')
  await phone.pressControl('Upgrade')
  await phone.pressControl('Upgrade for ₹499 a year')
  await phone.pressControl('Continue')
  await phone.pressControl('Export')
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressControl('Export spreadsheet'),
  ])

  expect(await readFile(await download.path(), 'utf8')).toContain('Area under the F-t graph')
})

test('signing in after "Delete my data" gives an empty app', async ({ phone }) => {
  await phone.openAccount(recordTopicWithNote)

  await phone.pressControl('Settings')
  await phone.pressControl('Delete my data')
  await phone.fillField('Type DELETE to confirm', 'DELETE')
  await phone.pressControl('Delete everything')
  await phone.getText('Your account and its data have been deleted.').waitFor()
  await phone.signIn()
  await phone.pressControl('Save and start')

  await expect(phone.getControl('Level 1, 0 XP, 100 XP to level 2')).toBeVisible()
})

test('the account chooser opens a sample account with its history', async ({ phone }) => {
  await phone.openApp()

  await phone.pressControl('Continue with Google')
  await phone.pressControl(/^Premium student/)

  await expect(phone.getControl(/Part test 7/)).toBeVisible({ timeout: 120_000 })
})
