import { use } from 'react'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { BottomOverlayContext } from './bottomOverlay'

/** Lets the end of the content scroll clear of the bottom overlay. */
export function BottomSpacer({ extraHeight = 0 }: { extraHeight?: number }): ReactNode {
  return <View style={{ height: use(BottomOverlayContext) + extraHeight }} />
}
