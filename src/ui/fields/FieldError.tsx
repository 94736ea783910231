import { use } from 'react'
import type { ReactNode } from 'react'

import { AppText } from '../AppText'
import { ErrorScrollerContext } from '../errorScroller'
import { Icon } from '../Icon'
import { Row } from '../Row'
import { useAnnouncement } from '../useAnnouncement'

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const errorScroller = use(ErrorScrollerContext)
  useAnnouncement(message)
  if (!message) return null
  return (
    <Row ref={errorScroller?.addErrorView} accessible role="alert" gap="xs">
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="detail" color="danger">
        {message}
      </AppText>
    </Row>
  )
}
