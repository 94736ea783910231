import { isEqual } from 'es-toolkit'

import type { ClassLevel, ProfileSetting } from '../api/types'
import { createSettingRecord } from '../profile/profile'
import type { LocalDate } from '../time/localDate'
import type { Account } from './account'
import { runAction } from './runAction'

interface OnboardingAnswers {
  classLevel: ClassLevel
  examDate: LocalDate
  dailyGoalMin: number
}

export function completeOnboarding(account: Account, answers: OnboardingAnswers): Promise<boolean> {
  const { displayName } = account.authenticator.getCredentials()
  const settings: ProfileSetting[] = [
    { name: 'classLevel', value: answers.classLevel },
    { name: 'examDate', value: answers.examDate },
    { name: 'dailyGoalMin', value: answers.dailyGoalMin },
  ]
  if (displayName) settings.push({ name: 'displayName', value: displayName })
  return runAction(account, () => ({ upserts: settings.map(createSettingRecord) }))
}

export function saveSetting(account: Account, setting: ProfileSetting): Promise<boolean> {
  return runAction(account, ({ state }) => {
    if (isEqual(state.profile[setting.name], setting.value)) return null
    return { upserts: [createSettingRecord(setting)] }
  })
}
