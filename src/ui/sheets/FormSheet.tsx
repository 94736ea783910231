import { useState } from 'react'
import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form'
import { Keyboard } from 'react-native'

import { DURATIONS_MS } from '../../theme/scales'
import { Button } from '../Button'
import { SubmitButton } from '../fields/SubmitButton'
import { useTimeout } from '../useTimeout'
import { DiscardPanel } from './DiscardPanel'
import { Sheet } from './Sheet'
import { useSheet } from './useSheet'

interface FormSheetProps<Values extends FieldValues> {
  title: string
  form: UseFormReturn<Values>
  submitLabel?: string
  /** The field that takes the focus once the sheet is open. */
  initialFocusName?: FieldPath<Values>
  isFullHeight?: boolean
  children: ReactNode
  /** Resolves to `false` when saving fails, which keeps the sheet open. */
  onSubmit(values: Values): Promise<boolean>
  /** Adds a Delete button below the fields. */
  onDelete?(): void
  onClose(): void
}

/** A sheet that asks before it discards a changed form. */
export function FormSheet<Values extends FieldValues>({
  form,
  submitLabel = 'Save',
  initialFocusName,
  children,
  onSubmit,
  onDelete,
  onClose,
  ...sheetProps
}: FormSheetProps<Values>): ReactNode {
  const sheet = useSheet(onClose)
  const { isDirty } = useFormState({ control: form.control })
  const [isConfirming, setIsConfirming] = useState(false)
  // On Android, `autoFocus` runs before the modal's window can show the keyboard.
  useTimeout(() => initialFocusName && form.setFocus(initialFocusName), DURATIONS_MS.move, null)

  function requestClose(): void {
    Keyboard.dismiss()
    if (isDirty) setIsConfirming(!isConfirming)
    else sheet.close()
  }

  async function submitAndClose(values: Values): Promise<boolean> {
    const isSaved = await onSubmit(values)
    if (isSaved) sheet.close()
    return isSaved
  }

  function deleteAndClose(): void {
    sheet.close()
    onDelete?.()
  }

  return (
    <Sheet
      controller={{ isClosing: sheet.isClosing, close: requestClose }}
      footer={<SubmitButton form={form} label={submitLabel} onSubmit={submitAndClose} />}
      overlay={
        isConfirming && (
          <DiscardPanel
            controller={{ isClosing: sheet.isClosing, close: () => setIsConfirming(false) }}
            onDiscard={sheet.close}
          />
        )
      }
      {...sheetProps}
    >
      {children}
      {onDelete && (
        <Button
          variant="dangerText"
          size="small"
          icon="trash-outline"
          label="Delete"
          onPress={deleteAndClose}
        />
      )}
    </Sheet>
  )
}
