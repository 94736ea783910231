import { use, useEffect, useRef } from 'react'
import type { ComponentRef, ReactNode } from 'react'
import type { View } from 'react-native'

import { AppText } from '../AppText'
import { ErrorScrollerContext } from '../errorScroller'
import { Icon } from '../Icon'
import { Row } from '../Row'
import { useAnnouncement } from '../useAnnouncement'

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const errorScroller = use(ErrorScrollerContext)
  const viewRef = useRef<ComponentRef<typeof View>>(null)
  useAnnouncement(message)

  useEffect(() => {
    if (viewRef.current) return errorScroller?.addErrorView(viewRef.current)
  }, [errorScroller, message])

  if (!message) return null
  return (
    <Row ref={viewRef} accessible role="alert" gap="xs">
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="detail" color="danger">
        {message}
      </AppText>
    </Row>
  )
}
