import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import type { ClassLevel } from '../api/types'
import { estimateExamDate } from '../profile/examDate'
import { ExamDateCard } from '../profile/ExamDateCard'
import { DEFAULT_PROFILE } from '../profile/profile'
import { createOnboardingSchema } from '../profile/profileSchemas'
import type { OnboardingValues } from '../profile/profileSchemas'
import { CLASS_LEVEL_OPTIONS, DAILY_GOAL_OPTIONS } from '../profile/settingOptions'
import { signOut } from '../state/authActions'
import { useAccount, useAccountState, useApp } from '../state/hooks'
import { completeOnboarding } from '../state/profileActions'
import { promptForNotifications } from '../state/reminderActions'
import { selectToday } from '../state/selectors'
import { formatDuration, parseDuration } from '../text/duration'
import { SPACING } from '../theme/scales'
import { formatTime } from '../time/formatDate'
import { AppText } from '../ui/AppText'
import { DurationStepper } from '../ui/fields/DurationStepper'
import { FieldError } from '../ui/fields/FieldError'
import { SubmitButton } from '../ui/fields/SubmitButton'
import { GlassCard } from '../ui/GlassCard'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Screen } from '../ui/Screen'
import { SectionHeader } from '../ui/SectionHeader'
import { SegmentedControl } from '../ui/SegmentedControl'
import { TextButton } from '../ui/TextButton'

export function OnboardingScreen(): ReactNode {
  const app = useApp()
  const account = useAccount()
  const today = useAccountState(selectToday)
  const form = useForm<OnboardingValues>({
    defaultValues: {
      classLevel: DEFAULT_PROFILE.classLevel,
      examDate: estimateExamDate(DEFAULT_PROFILE.classLevel, today),
      dailyGoal: formatDuration(DEFAULT_PROFILE.dailyGoalMin),
    },
    resolver: yupResolver(createOnboardingSchema(today)),
  })
  const { field: classLevel } = useController({ control: form.control, name: 'classLevel' })
  const { field: examDate, fieldState } = useController({ control: form.control, name: 'examDate' })
  const isEstimate = examDate.value === estimateExamDate(classLevel.value, today)

  function selectClass(value: ClassLevel): void {
    classLevel.onChange(value)
    if (isEstimate) examDate.onChange(estimateExamDate(value, today))
  }

  async function saveAnswers({ dailyGoal, ...answers }: OnboardingValues): Promise<boolean> {
    const isSaved = await completeOnboarding(account, {
      ...answers,
      dailyGoalMin: parseDuration(dailyGoal),
    })
    if (isSaved) await promptForNotifications(account)
    return isSaved
  }

  return (
    <Screen
      title="Set up your plan"
      actions={<TextButton label="Sign out" onPress={() => signOut(app, account)} />}
      footer={<SubmitButton form={form} label="Save and start" onSubmit={saveAnswers} />}
    >
      <AppText color="textSecondary" style={styles.subtitle}>
        Three answers. You can change them later.
      </AppText>
      <SectionHeader title="Which class are you in?" />
      <SegmentedControl
        label="Class"
        options={CLASS_LEVEL_OPTIONS}
        value={classLevel.value}
        onChange={selectClass}
      />
      <SectionHeader title="When is your exam?" />
      <ExamDateCard
        examDate={examDate.value}
        today={today}
        isEstimate={isEstimate}
        onChange={examDate.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <SectionHeader title="How long can you study each day?" />
      <GlassCard>
        <DurationStepper form={form} name="dailyGoal" label="Daily goal" {...DAILY_GOAL_OPTIONS} />
      </GlassCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon="notifications-outline" />}
          title={`A reminder at ${formatTime(DEFAULT_PROFILE.reminderTime)}`}
          detail="Only on days when revisions are due"
        />
      </ListCard>
    </Screen>
  )
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
})
