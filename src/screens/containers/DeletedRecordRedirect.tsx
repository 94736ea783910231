import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import type { ReactNode } from 'react'

import { Backdrop } from '../../ui/Backdrop'
import { useRouter } from '../useRouter'

/** Goes back from a screen whose record has been deleted, here or on another device. */
export function DeletedRecordRedirect(): ReactNode {
  const { goBack } = useRouter()
  useFocusEffect(useCallback(() => void goBack(), [goBack]))
  return <Backdrop />
}
