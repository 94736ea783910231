import { fireEvent, screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'
import Animated, { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated'

import { Button } from '../../src/ui/Button'
import { useSheetMotion } from '../../src/ui/sheets/useSheetMotion'
import { advanceTimers, getButton } from '../support/interactions'
import { renderComponent } from '../support/renderApp'

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}))

it.each([
  [false, 0.97],
  [true, 1],
])('with reduced motion %s, scales a pressed button to %d', async (isReduced, expectedScale) => {
  jest.mocked(useReducedMotion).mockReturnValue(isReduced)
  await renderComponent(<Button label="Save" onPress={noop} />)

  await fireEvent(getButton('Save'), 'pressIn')
  await advanceTimers(300)

  expect(getAnimatedStyle(getButton('Save')).transform).toEqual([{ scale: expectedScale }])
})

it('with reduced motion, opens a sheet transparent and in its final position', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true)

  await renderComponent(<AnimatedPanel />)

  expect(getAnimatedStyle(screen.getByLabelText('Panel'))).toEqual({
    opacity: 0,
    transform: [{ translateY: 0 }],
  })
})

function AnimatedPanel() {
  const { panelStyle } = useSheetMotion({ isClosing: false, close: noop })
  return <Animated.View aria-label="Panel" style={panelStyle} />
}
