import { BlurTargetView } from 'expo-blur'
import { useRef } from 'react'
import type { ComponentRef, ReactNode } from 'react'
import type { View, ViewProps } from 'react-native'

import { BlurTargetContext } from './blurTarget'

interface BlurScopeProps extends ViewProps {
  /** Drawn over `children`, which any `Blur` inside it blurs. */
  overlay: ReactNode
}

export function BlurScope({ overlay, ...targetProps }: BlurScopeProps): ReactNode {
  const targetRef = useRef<ComponentRef<typeof View>>(null)
  return (
    <BlurTargetContext value={targetRef}>
      <BlurTargetView ref={targetRef} {...targetProps} />
      {overlay}
    </BlurTargetContext>
  )
}
