import type { BlurViewProps } from 'expo-blur'
import { createContext } from 'react'

/** Android blurs a named view, where iOS blurs whatever is behind. */
export const BlurTargetContext = createContext<BlurViewProps['blurTarget']>(undefined)
