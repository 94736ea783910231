import type { ReactNode } from 'react'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { getTint } from '../theme/themes'
import { useTheme } from '../theme/useTheme'

const CLOUD = 'M64 84a15 15 0 0 1-1-30 26 26 0 0 1 50-5 17.5 17.5 0 0 1 2 35z'

/** SVG paths in a 180×120 box: a filled shape, solid lines over it, and a dotted line behind it. */
const DRAWINGS = {
  trend: {
    shape: 'M10 84a7 7 0 1 0 14 0a7 7 0 1 0-14 0M156 26a7 7 0 1 0 14 0a7 7 0 1 0-14 0',
    lines: 'M15 84a2 2 0 1 0 4 0a2 2 0 1 0-4 0',
    dots: 'M30 78l28-16 32 11 34-30 27-12',
  },
  tasks: {
    shape: 'M68 24h44a8 8 0 0 1 8 8v58a8 8 0 0 1-8 8H68a8 8 0 0 1-8-8V32a8 8 0 0 1 8-8z',
    lines: 'M71 44l4 4 7-8M91 44h18M71 62l4 4 7-8M91 62h18M74 80h4M91 80h11',
    dots: 'M12 86q18 10 38-4M130 44q22-16 40-6',
  },
  revisions: {
    shape: 'M64 60a26 26 0 1 0 52 0a26 26 0 1 0-52 0',
    lines: 'M78 61l8 8 16-18M124 50l8 9 8-9M40 70l8-9 8 9',
    dots: 'M51 45a42 42 0 0 1 80 4M129 75a42 42 0 0 1-80-4',
  },
  search: {
    shape: 'M60 55a24 24 0 1 0 48 0a24 24 0 1 0-48 0',
    lines: 'M102 73l18 18M72 54a13 13 0 0 1 11-11',
    dots: 'M12 78q18 8 38-8M122 46q24-16 46-4',
  },
  stopwatch: {
    shape: 'M62 66a28 28 0 1 0 56 0a28 28 0 1 0-56 0',
    lines: 'M90 51v15l10 7M82 27h16M90 27v10M111 45l5-5',
    dots: 'M12 84q18 10 40-4M128 50q22-18 42-8',
  },
  calendar: {
    shape: 'M66 32h48a8 8 0 0 1 8 8v44a8 8 0 0 1-8 8H66a8 8 0 0 1-8-8V40a8 8 0 0 1 8-8z',
    lines: 'M58 49h64M74 25v13M106 25v13M79 70l8 8 15-16',
    dots: 'M10 84q18 10 38-4M132 46q20-16 38-6',
  },
  cloud: {
    shape: CLOUD,
    lines: 'M89 50v22M80 64l9 9 9-9',
    dots: 'M10 50q14-12 32-4M140 80q16 8 30-4',
  },
  warning: {
    shape: 'M83 29a8 8 0 0 1 14 0l27 48a8 8 0 0 1-7 12H63a8 8 0 0 1-7-12z',
    lines: 'M90 48v17M90 76v1',
    dots: 'M12 62q18 10 40-8M128 54q20-16 40-6',
  },
  cloudWarning: {
    shape: CLOUD,
    lines: 'M89 47v15M89 72v1',
    dots: 'M10 50q14-12 32-4M140 80q16 8 30-4',
  },
}

export type IllustrationName = keyof typeof DRAWINGS

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const theme = useTheme()
  const { shape, lines, dots } = DRAWINGS[name]
  return (
    <Svg width={180} height={120}>
      <Circle cx={90} cy={60} r={56} fill={getTint(theme, 'accent')} />
      <G
        fill="none"
        stroke={theme.colors.accent}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={dots} strokeDasharray="1 8" />
        <Path d={shape} fill={theme.colors.surface} />
        <Path d={lines} />
      </G>
    </Svg>
  )
}
