import type { ReactNode } from 'react'

import { Button } from '../ui/Button'
import { StatusScreen } from '../ui/StatusScreen'

export function ErrorScreen({ title, onRetry }: { title: string; onRetry(): void }): ReactNode {
  return (
    <StatusScreen
      illustration="warning"
      title={title}
      message="Nothing you saved is lost. If trying again does not help, restart your phone."
      action={<Button icon="refresh" label="Retry" onPress={onRetry} />}
    />
  )
}
