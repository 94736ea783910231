import { screen } from '@testing-library/react-native'
import { Dimensions, Text } from 'react-native'

import { Columns } from '../../src/ui/Columns'
import { MeterRow } from '../../src/ui/MeterRow'
import { getButton, pressButton, pressControl } from '../support/interactions'
import { renderComponent, renderSignedInApp } from '../support/renderApp'

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } })
}

/** The bar is decorative, so it has no role or label. */
function getMeterBar() {
  return screen.container.queryAll(({ props }) => props['aria-hidden'])[0]
}

it('shows the bar of a meter beside its label at font scale 1', async () => {
  setFontScale(1)

  await renderComponent(<MeterRow label="Physics" ratio={0.5} />)

  expect(screen.getByText('Physics').parent).toContainElement(getMeterBar())
})

it('shows the bar of a meter below its label at font scale 2', async () => {
  setFontScale(2)

  await renderComponent(<MeterRow label="Physics" ratio={0.5} />)

  expect(screen.getByLabelText('Physics, 50%').children.indexOf(getMeterBar())).toBe(1)
})

it('makes a column too wide to share a row at font scale 2', async () => {
  setFontScale(2)

  await renderComponent(
    <Columns>
      <Text>Streak</Text>
      <Text>Level</Text>
    </Columns>,
  )

  expect(screen.root).toHaveStyle({ flexWrap: 'wrap' })
  expect(screen.getByText('Streak').parent).toHaveStyle({ flexBasis: 240 })
})

describe('the app at font scale 2', () => {
  beforeEach(async () => {
    setFontScale(2)
    await renderSignedInApp()
  })

  it('puts the number of a chapter in its title', async () => {
    await pressControl('tab', 'Syllabus')

    expect(screen.getByText('4. Laws of Motion')).toBeOnTheScreen()
  })

  it('leaves the title out of the timer bar', async () => {
    await pressButton('Start timer')

    expect(getButton('Open timer for General study')).toHaveTextContent('00:00')
  })

  it('keeps the purchase button on the Paywall', async () => {
    await pressButton('Settings')
    await pressButton('Upgrade')

    expect(getButton(/^Upgrade for/)).toBeOnTheScreen()
  })
})
