import { yupResolver } from '@hookform/resolvers/yup'
import { useState } from 'react'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { object } from 'yup'

import { createFieldSchema } from '../text/fieldSchemas'
import { SPACING } from '../theme/scales'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Callout } from '../ui/Callout'
import { TextField } from '../ui/fields/TextField'
import { Sheet } from '../ui/sheets/Sheet'
import { useSheet } from '../ui/sheets/useSheet'

const schema = object({
  confirmation: createFieldSchema((text) =>
    text.toUpperCase() === 'DELETE' ? null : 'Type the word DELETE to continue.',
  ),
})

interface DeleteAccountSheetProps {
  isOnline: boolean
  isPremium: boolean
  onDelete(): Promise<void>
  onClose(): void
}

export function DeleteAccountSheet({
  isOnline,
  isPremium,
  onDelete,
  onClose,
}: DeleteAccountSheetProps): ReactNode {
  const sheet = useSheet(onClose)
  const form = useForm({ defaultValues: { confirmation: '' }, resolver: yupResolver(schema) })
  const [hasFailed, setHasFailed] = useState(false)
  const submitForm = form.handleSubmit(async () => {
    try {
      await onDelete()
    } catch (error) {
      console.warn(error)
      setHasFailed(true)
    }
  })

  // The field is in the footer, which stays above the keyboard on a small phone.
  const footer = (
    <View style={styles.footer}>
      <TextField
        form={form}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        variant="danger"
        label="Delete everything"
        isDisabled={!isOnline}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </View>
  )
  return (
    <Sheet title="Delete my data" controller={sheet} footer={footer}>
      {!isOnline && (
        <Callout
          tone="warning"
          icon="cloud-offline-outline"
          message="You are offline. Connect to the internet to delete your account and backup."
        />
      )}
      {isOnline && hasFailed && (
        <Callout
          tone="danger"
          icon="alert-circle"
          message="The deletion could not be confirmed, so everything is still on this phone. Check your connection and try again."
        />
      )}
      <AppText color="textSecondary">
        This deletes your account, your backup and everything that Smaran keeps on this phone:
        progress, notes and their photos, tasks and tests. Smaran on your other devices is cleared
        when they next connect.
      </AppText>
      <AppText variant="bodyStrong">This cannot be undone.</AppText>
      {isPremium && (
        <Callout
          tone="warning"
          icon="card-outline"
          message="Your Premium subscription keeps billing until you cancel it in the store where you bought it."
        />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm + SPACING.md, marginTop: -SPACING.sm },
})
