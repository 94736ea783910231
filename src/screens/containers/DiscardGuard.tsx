import { useNavigation, usePreventRemove } from '@react-navigation/native'
import type { NavigationAction } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

import { DiscardPanel } from '../../ui/sheets/DiscardPanel'
import { ModalLayer } from '../../ui/sheets/ModalLayer'

/** Asks before leaving a screen with unsaved changes, and leaves it once they are saved. */
export function DiscardGuard({
  isDirty,
  isSaved,
}: {
  isDirty: boolean
  isSaved: boolean
}): ReactNode {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  const keepEditing = (): void => setBlockedAction(null)

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action))
  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  if (!blockedAction) return null
  return (
    <ModalLayer onRequestClose={keepEditing}>
      <DiscardPanel
        controller={{ isClosing: false, close: keepEditing }}
        onDiscard={() => navigation.isFocused() && navigation.dispatch(blockedAction)}
      />
    </ModalLayer>
  )
}
