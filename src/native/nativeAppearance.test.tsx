import { Appearance } from 'react-native'

import { nativeAppearance } from './nativeAppearance'

it.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies the %s theme as the native scheme %s', (colorScheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')

  nativeAppearance.setColorScheme(colorScheme)

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme)
})
