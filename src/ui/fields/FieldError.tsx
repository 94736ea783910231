import type { ReactNode } from 'react'

import { AppText } from '../AppText'
import { Icon } from '../Icon'
import { Row } from '../Row'
import { useAnnouncement } from '../useAnnouncement'

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Row accessible role="alert" gap="xs">
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="detail" color="danger">
        {message}
      </AppText>
    </Row>
  )
}
