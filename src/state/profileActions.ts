import { isEqual } from 'es-toolkit'

import type { ClassLevel, ProfileSetting } from '../api/types'
import { createSettingRecord } from '../profile/profile'
import type { LocalDate } from '../time/localDate'
import type { Account } from './account'
import { runAction } from './runAction'

// The server's limit, in UTF-16 code units. A Google account name can be longer.
const MAX_DISPLAY_NAME_LENGTH = 120

interface OnboardingInput {
  classLevel: ClassLevel
  examDate: LocalDate
  dailyGoalMin: number
}

export function completeOnboarding(account: Account, answers: OnboardingInput): Promise<boolean> {
  const { displayName } = account.authenticator.getCredentials()
  const settings: ProfileSetting[] = [
    { name: 'classLevel', value: answers.classLevel },
    { name: 'examDate', value: answers.examDate },
    { name: 'dailyGoalMin', value: answers.dailyGoalMin },
  ]
  if (displayName) {
    settings.push({ name: 'displayName', value: displayName.slice(0, MAX_DISPLAY_NAME_LENGTH) })
  }
  return runAction(account, () => ({ upserts: settings.map(createSettingRecord) }))
}

/** Returns a setting to its default. */
export function resetSetting(account: Account, name: ProfileSetting['name']): Promise<boolean> {
  return runAction(account, () => ({ deletions: [{ type: 'profile_setting', id: name }] }))
}

export function saveSetting(account: Account, setting: ProfileSetting): Promise<boolean> {
  return runAction(account, ({ state }) => {
    if (isEqual(state.profile[setting.name], setting.value)) return null
    return { upserts: [createSettingRecord(setting)] }
  })
}
