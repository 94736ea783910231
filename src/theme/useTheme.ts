import { createContext, use } from 'react'

import { LIGHT_THEME } from './themes'
import type { Theme } from './themes'

export const ThemeContext = createContext<Theme>(LIGHT_THEME)

export function useTheme(): Theme {
  return use(ThemeContext)
}
