import type { ReactNode } from 'react'

import { ExamDateSheet } from '../../profile/ExamDateSheet'
import { ReminderTimeSheet } from '../../profile/ReminderTimeSheet'
import {
  CLASS_LEVEL_OPTIONS,
  DAILY_GOAL_OPTIONS,
  DAY_START_OPTIONS,
  REVISION_LIMIT_OPTIONS,
} from '../../profile/settingOptions'
import { useAccount, useAccountState } from '../../state/hooks'
import { resetSetting, saveSetting } from '../../state/profileActions'
import { selectPlanInput, selectProfile } from '../../state/selectors'
import { Button } from '../../ui/Button'
import { DurationSheet } from '../../ui/sheets/DurationSheet'
import { OptionSheet } from '../../ui/sheets/OptionSheet'

export type EditableSetting =
  | 'classLevel'
  | 'examDate'
  | 'dailyGoalMin'
  | 'dailyRevisionLimitMin'
  | 'reminderTime'
  | 'dayStartTime'

export function SettingEditor({
  name,
  onClose,
}: {
  name: EditableSetting
  onClose(): void
}): ReactNode {
  const account = useAccount()
  const profile = useAccountState(selectProfile)
  const { today, examDate, limitMinutes } = useAccountState(selectPlanInput)

  switch (name) {
    case 'examDate':
      return (
        <ExamDateSheet
          examDate={examDate}
          today={today}
          onSave={(value) => saveSetting(account, { name, value })}
          onClose={onClose}
        />
      )
    case 'reminderTime':
      return (
        <ReminderTimeSheet
          reminderTime={profile.reminderTime}
          onSave={(value) => saveSetting(account, { name, value })}
          onClose={onClose}
        />
      )
    case 'dailyGoalMin':
      return (
        <DurationSheet
          title="Daily goal"
          message="The time you can give to study on a usual day, revision included."
          minutes={profile.dailyGoalMin}
          {...DAILY_GOAL_OPTIONS}
          onSave={(value) => saveSetting(account, { name, value })}
          onClose={onClose}
        />
      )
    case 'dailyRevisionLimitMin':
      return (
        <DurationSheet
          title="Daily revision limit"
          message="Extra revisions and Catch up stay within this time. Half your daily goal is a good start."
          minutes={limitMinutes}
          {...REVISION_LIMIT_OPTIONS}
          // Saving the default unchanged would stop it from following the daily goal.
          onSave={async (value) => value === limitMinutes || saveSetting(account, { name, value })}
          onClose={onClose}
        >
          {profile.dailyRevisionLimitMin !== null && (
            <Button
              variant="tonal"
              size="small"
              label="Go back to half my daily goal"
              onPress={() => resetSetting(account, name).then(onClose)}
            />
          )}
        </DurationSheet>
      )
    case 'classLevel':
      return (
        <OptionSheet
          label="Which class are you in?"
          message="Pick Class 11 to leave Class 12 chapters out of your suggestions and weak areas."
          options={CLASS_LEVEL_OPTIONS}
          value={profile.classLevel}
          onChange={(value) => saveSetting(account, { name, value })}
          onClose={onClose}
        />
      )
    case 'dayStartTime':
      return (
        <OptionSheet
          label="My day starts at"
          message="If you study past midnight, anything before this time counts for the day before."
          options={DAY_START_OPTIONS}
          value={profile.dayStartTime}
          onChange={(value) => saveSetting(account, { name, value })}
          onClose={onClose}
        />
      )
  }
}
