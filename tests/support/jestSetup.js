import { AccessibilityInfo } from 'react-native'
import 'react-native-gesture-handler/jestSetup'

import { installConsoleGuard } from './consoleGuard'

jest.useFakeTimers()
installConsoleGuard()
beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear()
})

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

// Screen readers skip the hidden glyph of an icon, but Testing Library would add it to names.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons')

// Gesture Handler calls this on import, and Jest has no UI runtime.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}))
