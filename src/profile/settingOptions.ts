import { range } from 'es-toolkit'

import type { ClassLevel, ThemePreference } from '../api/types'
import { formatTime } from '../time/formatDate'
import { CLASS_NAMES, DAILY_GOAL_LIMITS, DAILY_REVISION_LIMITS } from './profile'

export const CLASS_LEVEL_OPTIONS: { value: ClassLevel; label: string }[] = [
  { value: '11', label: CLASS_NAMES[11] },
  { value: '12', label: CLASS_NAMES[12] },
  { value: 'repeat', label: CLASS_NAMES.repeat },
]

export const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
]

export const DAY_START_OPTIONS = range(0, 7).map((hour) => {
  const value = `0${hour}:00`
  return { value, label: formatTime(value) }
})

export const DAILY_GOAL_OPTIONS = {
  limits: DAILY_GOAL_LIMITS,
  step: 30,
  presets: [120, 240, 360, 480, 600],
}

export const REVISION_LIMIT_OPTIONS = {
  limits: DAILY_REVISION_LIMITS,
  step: 10,
  presets: [60, 120, 180, 240],
}
