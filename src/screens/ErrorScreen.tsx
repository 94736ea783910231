import type { ReactNode } from 'react'

import { Button } from '../ui/Button'
import { StatusScreen } from '../ui/StatusScreen'

interface ErrorScreenProps {
  title: string
  /** Further actions, below Retry. */
  children?: ReactNode
  onRetry(): void
}

export function ErrorScreen({ title, children, onRetry }: ErrorScreenProps): ReactNode {
  return (
    <StatusScreen
      illustration="warning"
      title={title}
      message="Nothing has been deleted. If trying again does not help, close Smaran and open it again."
      action={
        <>
          <Button icon="refresh" label="Retry" onPress={onRetry} />
          {children}
        </>
      }
    />
  )
}
