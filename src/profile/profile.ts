import type { ClassLevel, ProfileSetting, RecordDraft, ThemePreference } from '../api/types'
import type { LocalDate, LocalTime } from '../time/localDate'

export interface Profile {
  displayName: string | null
  classLevel: ClassLevel
  /** `null` until onboarding is complete. */
  examDate: LocalDate | null
  dailyGoalMin: number
  reminderTime: LocalTime
  theme: ThemePreference
  intervals: number[]
  /** `null` follows the daily goal. */
  dailyRevisionLimitMin: number | null
  dayStartTime: LocalTime
}

export const DAILY_GOAL_LIMITS = { min: 30, max: 960 }
export const DAILY_REVISION_LIMITS = { min: 20, max: 960 }
export const DEFAULT_INTERVALS = [1, 7, 30]

export const DEFAULT_PROFILE: Profile = {
  displayName: null,
  classLevel: '12',
  examDate: null,
  dailyGoalMin: 360,
  reminderTime: '20:00',
  theme: 'system',
  intervals: DEFAULT_INTERVALS,
  dailyRevisionLimitMin: null,
  dayStartTime: '00:00',
}

export const CLASS_NAMES: Record<ClassLevel, string> = {
  11: 'Class 11',
  12: 'Class 12',
  repeat: 'Repeat year',
}

export function buildProfile(settings: ProfileSetting[]): Profile {
  const storedValues = Object.fromEntries(settings.map(({ name, value }) => [name, value]))
  return { ...DEFAULT_PROFILE, ...storedValues }
}

export function createSettingRecord(setting: ProfileSetting): RecordDraft {
  return { type: 'profile_setting', id: setting.name, data: setting }
}

export function getDailyRevisionLimit({ dailyRevisionLimitMin, dailyGoalMin }: Profile): number {
  return dailyRevisionLimitMin ?? Math.max(DAILY_REVISION_LIMITS.min, Math.round(dailyGoalMin / 2))
}

/** Custom intervals stay stored when premium lapses, and apply again when it resumes. */
export function getActiveIntervals(profile: Profile, isPremium: boolean): number[] {
  return isPremium ? profile.intervals : DEFAULT_INTERVALS
}

/** Skips leading initials, which are common in Indian names. */
export function getFirstName({ displayName }: Pick<Profile, 'displayName'>): string | null {
  return displayName?.split(/[\s.]+/).find((word) => word.length > 1) ?? displayName
}
