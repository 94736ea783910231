export const SPACING = { xs: 4, sm: 8, md: 12, edge: 14, lg: 16, xl: 24 }

export const RADII = { small: 8, medium: 12, card: 18, sheet: 20, full: 999 }

export const DURATIONS_MS = { press: 120, fade: 180, move: 240, emphasis: 360 }

export const MIN_TOUCH_SIZE = 48

export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  bold: 'IBMPlexSans_700Bold',
}

const { regular, medium, bold } = FONT_FAMILIES

export const TEXT_STYLES = {
  caption: { fontFamily: medium, fontSize: 11, lineHeight: 15 },
  captionStrong: { fontFamily: bold, fontSize: 11, lineHeight: 15 },
  detail: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: medium, fontSize: 12, lineHeight: 17, letterSpacing: 0.2 },
  labelStrong: { fontFamily: bold, fontSize: 12, lineHeight: 17 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  bodyMedium: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  paragraph: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  rowTitle: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  rowTitleStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  title: { fontFamily: bold, fontSize: 21, lineHeight: 27 },
  figure: { fontFamily: bold, fontSize: 24, lineHeight: 31 },
  figureLarge: { fontFamily: bold, fontSize: 34, lineHeight: 42 },
  display: { fontFamily: bold, fontSize: 44, lineHeight: 54, letterSpacing: -1 },
}

export type TextVariant = keyof typeof TEXT_STYLES
