import { use, useEffect, useRef } from 'react'
import type { ComponentRef, ReactNode } from 'react'
import type { View } from 'react-native'

import { AppText } from '../AppText'
import { FormScrollerContext } from '../formScroller'
import { Icon } from '../Icon'
import { Row } from '../Row'
import { useAnnouncement } from '../useAnnouncement'

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const formScroller = use(FormScrollerContext)
  const viewRef = useRef<ComponentRef<typeof View>>(null)
  useAnnouncement(message)

  useEffect(() => {
    if (viewRef.current) return formScroller?.addErrorView(viewRef.current)
  }, [formScroller, message])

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
