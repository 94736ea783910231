import { yupResolver } from '@hookform/resolvers/yup'
import { useState } from 'react'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'

import { IntervalPreview } from '../revisions/IntervalPreview'
import {
  getIntervalsError,
  intervalsSchema,
  MAX_INTERVAL_COUNT,
  parseIntervals,
} from '../revisions/intervals'
import { useAccount, useAccountState } from '../state/hooks'
import { saveSetting } from '../state/profileActions'
import { selectIntervals, selectToday } from '../state/selectors'
import { AppText } from '../ui/AppText'
import { ChipGroup } from '../ui/ChipGroup'
import { SubmitButton } from '../ui/fields/SubmitButton'
import { TextField } from '../ui/fields/TextField'
import { GlassCard } from '../ui/GlassCard'
import { Screen } from '../ui/Screen'
import { DiscardGuard } from './containers/DiscardGuard'
import { useRouter } from './useRouter'

const PRESETS = [
  { value: '1, 7, 30', label: 'Standard' },
  { value: '1, 3, 7, 15, 30', label: 'Frequent' },
  { value: '1, 7, 30, 60, 120', label: 'Long term' },
]

export function IntervalsScreen(): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const today = useAccountState(selectToday)
  const savedIntervals = useAccountState(selectIntervals)
  const form = useForm({
    defaultValues: { intervals: savedIntervals.join(', ') },
    resolver: yupResolver(intervalsSchema),
  })
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'intervals' })
  const [isSaved, setIsSaved] = useState(false)

  async function saveIntervals({ intervals }: { intervals: string }): Promise<boolean> {
    const hasSucceeded = await saveSetting(account, {
      name: 'intervals',
      value: parseIntervals(intervals),
    })
    setIsSaved(hasSucceeded)
    return hasSucceeded
  }

  return (
    <Screen
      title="Revision intervals"
      onBack={router.goBack}
      footer={<SubmitButton form={form} label="Save intervals" onSubmit={saveIntervals} />}
      overlay={<DiscardGuard isDirty={fieldState.isDirty} isSaved={isSaved} />}
    >
      <AppText variant="paragraph" color="textSecondary">
        Choose up to {MAX_INTERVAL_COUNT} gaps, each longer than the last. Revisions already
        scheduled keep their dates.
      </AppText>
      <GlassCard>
        <TextField
          form={form}
          name="intervals"
          label="Days between revisions"
          placeholder="e.g. 1, 7, 30"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
        <ChipGroup
          label="Presets"
          variant="tonal"
          options={PRESETS}
          value={parseIntervals(value).join(', ')}
          onChange={onChange}
        />
      </GlassCard>
      {getIntervalsError(value) === null && (
        <IntervalPreview intervals={parseIntervals(value)} today={today} />
      )}
    </Screen>
  )
}
