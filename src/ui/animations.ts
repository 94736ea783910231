import {
  FadeIn,
  FadeInDown,
  FadeOut,
  LinearTransition,
  ReduceMotion,
  ZoomIn,
} from 'react-native-reanimated'

import { DURATIONS_MS } from '../theme/scales'

// With reduced motion, Reanimated skips every animation except these two fades.
export const FADE_IN = FadeIn.duration(DURATIONS_MS.fade).reduceMotion(ReduceMotion.Never)
export const FADE_OUT = FadeOut.duration(DURATIONS_MS.fade).reduceMotion(ReduceMotion.Never)

export const RISE_IN = FadeInDown.duration(DURATIONS_MS.move)
export const ZOOM_IN = ZoomIn.duration(DURATIONS_MS.emphasis)
export const MOVE = LinearTransition.duration(DURATIONS_MS.move)
