/** A colour that carries a meaning. Each has a matching tint to sit behind it. */
export type Tone =
  'accent' | 'danger' | 'warning' | 'physics' | 'chemistry' | 'botany' | 'zoology' | 'biology'

export type ColorName = keyof typeof LIGHT_COLORS

export interface Theme {
  colorScheme: 'light' | 'dark'
  statusBarStyle: 'light' | 'dark'
  colors: Record<ColorName, string>
  floatingShadow: string
}

const TINT_HEX_ALPHA = '1A'

// The hero gradient, the photo viewer and Google's button look the same in both themes.
const FIXED_COLORS = {
  heroStart: '#0A7359',
  heroEnd: '#06443C',
  heroGlow: '#52DEB014',
  heroFill: '#00000029',
  heroTrack: '#FFFFFF40',
  onHero: '#FFFFFF',
  viewerBackground: '#000000',
  googleFill: '#FFFFFF',
  googleStroke: '#747775',
  googleText: '#1F1F1F',
  googleBlue: '#4285F4',
  googleGreen: '#34A853',
  googleYellow: '#FBBC05',
  googleRed: '#EA4335',
}

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  backgroundStart: '#CDEFE1',
  backgroundEnd: '#F1F7F4',
  primaryGlow: '#18B89238',
  secondaryGlow: '#5AA0FF2E',
  card: '#FFFFFFA8',
  cardBorder: '#FFFFFFF2',
  surface: '#FFFFFF',
  floatingSurface: '#FFFFFFE6',
  frost: '#F1F7F459',
  inverseSurface: '#10302A',
  scrim: '#06201A80',
  divider: '#10302A14',
  track: '#10302A1A',
  inputBorder: '#7C918B',
  chartBar: '#066A51AD',
  calendarFill: '#066A5138',
  text: '#10302A',
  textSecondary: '#425E56',
  placeholder: '#667A74',
  onAccent: '#FFFFFF',
  onInverseSurface: '#FFFFFF',
  accent: '#066A51',
  danger: '#B3261E',
  dangerTint: '#B3261E1A',
  warning: '#8A5200',
  // A tint of the dark amber would be grey.
  warningTint: '#FFB02E33',
  physics: '#285DC4',
  chemistry: '#7445D1',
  botany: '#3A720E',
  zoology: '#AF2E68',
  biology: '#066A51',
}

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  statusBarStyle: 'dark',
  colors: LIGHT_COLORS,
  floatingShadow: '0 6px 18px #06443C2E',
}

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  statusBarStyle: 'light',
  colors: {
    ...FIXED_COLORS,
    backgroundStart: '#11271F',
    backgroundEnd: '#09110F',
    primaryGlow: '#18B89226',
    secondaryGlow: '#5A82FF1F',
    card: '#FFFFFF0F',
    cardBorder: '#FFFFFF1A',
    surface: '#18241F',
    floatingSurface: '#22332CF0',
    frost: '#09110F59',
    inverseSurface: '#EAF3EF',
    scrim: '#00000099',
    divider: '#FFFFFF14',
    track: '#FFFFFF1F',
    inputBorder: '#657A72',
    chartBar: '#52DEB099',
    calendarFill: '#52DEB040',
    text: '#EAF3EF',
    textSecondary: '#B0C3BB',
    placeholder: '#82978F',
    onAccent: '#05241B',
    onInverseSurface: '#10302A',
    accent: '#52DEB0',
    danger: '#FFA69E',
    // A tint of the pale red would mix with the green surfaces into the warning's brown.
    dangerTint: '#FF2D4629',
    warning: '#FFB95E',
    warningTint: '#FFB95E1A',
    physics: '#9AC0FF',
    chemistry: '#CBB3FF',
    botany: '#A5D86A',
    zoology: '#FFA3C8',
    biology: '#52DEB0',
  },
  floatingShadow: '0 6px 18px #00000066',
}

export function getTint(theme: Theme, tone: Tone): string {
  if (tone === 'danger' || tone === 'warning') return theme.colors[`${tone}Tint`]
  return theme.colors[tone] + TINT_HEX_ALPHA
}

/** For content on an opaque surface, where a card's pale border would be invisible. */
export function getSurfaceTheme(theme: Theme): Theme {
  return { ...theme, colors: { ...theme.colors, cardBorder: theme.colors.track } }
}
