import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { logUnexpectedError } from '../api/apiError'
import { shareExport } from '../state/exportActions'
import type { ExportFormat } from '../state/exportActions'
import { useAccount } from '../state/hooks'
import { SPACING } from '../theme/scales'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Callout } from '../ui/Callout'
import { GlassCard } from '../ui/GlassCard'
import { IconTile } from '../ui/IconTile'
import { Row } from '../ui/Row'
import { Screen } from '../ui/Screen'
import { useExclusiveTask } from '../ui/useExclusiveTask'
import { useRouter } from './useRouter'

const FORMATS = [
  {
    format: 'pdf',
    icon: 'document-text-outline',
    title: 'Progress report',
    description:
      'An A4 report to show a parent or teacher, with your subjects, tests, topics, notes and study sessions.',
    buttonLabel: 'Export PDF',
  },
  {
    format: 'csv',
    icon: 'grid-outline',
    title: 'Spreadsheet',
    description:
      'Every topic, note, study session, test and task in one CSV file that any spreadsheet app opens.',
    buttonLabel: 'Export spreadsheet',
  },
] as const

export function ExportScreen(): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const [activeFormat, runTask] = useExclusiveTask<ExportFormat>()
  const [hasFailed, setHasFailed] = useState(false)

  async function exportFile(format: ExportFormat): Promise<void> {
    setHasFailed(false)
    try {
      await shareExport(account, format)
    } catch (error) {
      logUnexpectedError(error)
      setHasFailed(true)
    }
  }

  return (
    <Screen title="Export" onBack={router.goBack}>
      {hasFailed && (
        <Callout
          tone="danger"
          icon="alert-circle"
          message="The file could not be made. Check that your phone has free space, then try again."
        />
      )}
      {FORMATS.map(({ format, icon, title, description, buttonLabel }) => (
        <GlassCard key={format} style={styles.card}>
          <Row gap="md">
            <IconTile icon={icon} />
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </Row>
          <AppText color="textSecondary">{description}</AppText>
          <Button
            icon="share-outline"
            variant={format === 'pdf' ? 'primary' : 'tonal'}
            label={activeFormat === format ? 'Preparing your file' : buttonLabel}
            isBusy={activeFormat === format}
            isDisabled={activeFormat !== null}
            onPress={() => runTask(format, () => exportFile(format))}
          />
        </GlassCard>
      ))}
      <AppText variant="detail" color="textSecondary" isCentered>
        Exports work offline. Anyone you send a file to can read it.
      </AppText>
    </Screen>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
})
