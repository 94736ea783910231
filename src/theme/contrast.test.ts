import { describe, expect, it } from 'vitest'

import { DARK_THEME, getTint, LIGHT_THEME } from './themes'
import type { ColorName, Theme, Tone } from './themes'

type Rgb = number[]

const MIN_TEXT_CONTRAST = 4.5
const MIN_CONTROL_CONTRAST = 3
const STATUS_TONES: Tone[] = ['accent', 'danger', 'warning']
const TONES: Tone[] = [...STATUS_TONES, 'physics', 'chemistry', 'botany', 'zoology', 'biology']

function parseRgb(color: string): Rgb {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
}

/** `color` is `#RRGGBB` or `#RRGGBBAA`. */
function compositeOver(backgrounds: Rgb[], color: string): Rgb[] {
  const alpha = parseInt(color.slice(7) || 'FF', 16) / 255
  return backgrounds.map((background) =>
    parseRgb(color).map((channel, index) => channel * alpha + background[index] * (1 - alpha)),
  )
}

function getLuminance(color: Rgb) {
  const [red, green, blue] = color.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(color: Rgb, background: Rgb) {
  const ratio = (getLuminance(color) + 0.05) / (getLuminance(background) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

/** The lowest WCAG contrast ratio of `color` against `backgrounds`. */
function getMinContrast(color: string, backgrounds: Rgb[]) {
  return Math.min(...backgrounds.map((background) => getContrast(parseRgb(color), background)))
}

/** Each surface as the extremes of what shows through it, with the text colours used on it. */
function listSurfaces(theme: Theme): [string, Rgb[], ColorName[]][] {
  const { colors } = theme
  const getOpaque = (name: ColorName) => [parseRgb(colors[name])]
  const getWithGlow = (name: ColorName, glow: ColorName) => [
    ...getOpaque(name),
    ...compositeOver(getOpaque(name), colors[glow]),
  ]
  const backdrop = [
    ...getWithGlow('backgroundStart', 'primaryGlow'),
    ...getWithGlow('backgroundEnd', 'secondaryGlow'),
  ]
  const hero = [...getWithGlow('heroStart', 'heroGlow'), ...getOpaque('heroEnd')]
  const sheet = getOpaque('surface')
  const card = compositeOver([...backdrop, ...sheet], colors.card)
  const scrolledContent = [...backdrop, ...hero, ...getOpaque('accent'), ...getOpaque('text')]

  return [
    ['the backdrop', backdrop, ['text', 'textSecondary', 'accent', 'danger']],
    ['a card', card, ['text', 'textSecondary', ...TONES]],
    ['a sheet or input', sheet, ['text', 'textSecondary', 'placeholder', ...STATUS_TONES]],
    [
      'a tonal button in a footer',
      compositeOver(getOpaque('backgroundEnd'), getTint(theme, 'accent')),
      ['accent'],
    ],
    ['the hero', hero, ['onHero']],
    ['a hero panel', compositeOver(hero, colors.heroFill), ['onHero']],
    ['a hero button', getOpaque('onHero'), ['heroEnd']],
    [
      'the tab bar',
      compositeOver(scrolledContent, colors.floatingSurface),
      ['text', 'textSecondary'],
    ],
    ['the snackbar', getOpaque('inverseSurface'), ['onInverseSurface']],
    ['a streak day', compositeOver(card, colors.calendarFill), ['text']],
    ['the photo viewer', getOpaque('viewerBackground'), ['onHero']],
    ['the Google button', getOpaque('googleFill'), ['googleText']],
    ...TONES.flatMap((tone): [string, Rgb[], ColorName[]][] => [
      [`solid ${tone}`, getOpaque(tone), ['onAccent']],
      [
        `the ${tone} tint`,
        compositeOver([...card, ...sheet], getTint(theme, tone)),
        [tone, 'text'],
      ],
    ]),
  ]
}

it('measures #767676 on white as 4.54', () => {
  expect(getMinContrast('#767676', [parseRgb('#FFFFFF')])).toBeCloseTo(4.54)
})

describe.each([LIGHT_THEME, DARK_THEME])('the $colorScheme theme', (theme) => {
  const pairs = listSurfaces(theme).flatMap(([surfaceName, backgrounds, colorNames]) =>
    colorNames.map((colorName) => [colorName, surfaceName, backgrounds] as const),
  )

  it.each(pairs)('gives %s on %s a contrast of 4.5', (colorName, _surfaceName, backgrounds) => {
    const contrast = getMinContrast(theme.colors[colorName], backgrounds)

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })

  it('gives a chart bar on a card a contrast of 3', () => {
    const [, cards] = listSurfaces(theme).find(([name]) => name === 'a card')
    const bars = compositeOver(cards, theme.colors.chartBar)

    const contrast = Math.min(...bars.map((bar, index) => getContrast(bar, cards[index])))

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST)
  })

  it('gives the border of an input a contrast of 3', () => {
    const contrast = getMinContrast(theme.colors.inputBorder, [parseRgb(theme.colors.surface)])

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST)
  })
})
