import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { object } from 'yup'

import { formatCompactDuration, parseDuration } from '../../text/duration'
import { createDurationSchema } from '../../text/fieldSchemas'
import { AppText } from '../AppText'
import { DurationStepper } from '../fields/DurationStepper'
import type { DurationOptions } from '../fields/DurationStepper'
import { FormSheet } from './FormSheet'

interface DurationSheetProps extends DurationOptions {
  title: string
  /** Shown above `message`. */
  summary?: ReactNode
  message: string
  minutes: number
  children?: ReactNode
  onSave(minutes: number): Promise<boolean>
  onClose(): void
}

export function DurationSheet({
  title,
  summary,
  message,
  minutes,
  children,
  onSave,
  onClose,
  ...options
}: DurationSheetProps): ReactNode {
  const form = useForm({
    defaultValues: { duration: formatCompactDuration(minutes) },
    resolver: yupResolver(object({ duration: createDurationSchema(options.limits) })),
  })
  return (
    <FormSheet
      title={title}
      form={form}
      onSubmit={({ duration }) => onSave(parseDuration(duration))}
      onClose={onClose}
    >
      {summary}
      <AppText color="textSecondary">{message}</AppText>
      <DurationStepper form={form} name="duration" label={title} {...options} />
      {children}
    </FormSheet>
  )
}
