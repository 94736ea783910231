import { Appearance } from 'react-native'

import type { SystemAppearance } from '../services/device'

export const nativeAppearance: SystemAppearance = {
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme)
  },
}
