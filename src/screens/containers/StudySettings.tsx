import { useState } from 'react'
import type { ReactNode } from 'react'

import { CLASS_NAMES } from '../../profile/profile'
import { SettingRow } from '../../profile/SettingRow'
import { useAccountState } from '../../state/hooks'
import {
  selectIntervals,
  selectIsPremium,
  selectPlanInput,
  selectProfile,
} from '../../state/selectors'
import { formatDuration } from '../../text/duration'
import { formatDate, formatTime } from '../../time/formatDate'
import { ListCard } from '../../ui/ListCard'
import { SectionHeader } from '../../ui/SectionHeader'
import { useRouter } from '../useRouter'
import { ReminderPermission } from './ReminderPermission'
import { SettingEditor } from './SettingEditor'
import type { EditableSetting } from './SettingEditor'

export function StudySettings(): ReactNode {
  const router = useRouter()
  const profile = useAccountState(selectProfile)
  const intervals = useAccountState(selectIntervals)
  const isPremium = useAccountState(selectIsPremium)
  const { examDate, limitMinutes } = useAccountState(selectPlanInput)
  const [editedSetting, setEditedSetting] = useState<EditableSetting | null>(null)

  return (
    <>
      <SectionHeader title="Study" />
      <ListCard>
        <SettingRow
          icon="school-outline"
          title="Class"
          value={CLASS_NAMES[profile.classLevel]}
          onPress={() => setEditedSetting('classLevel')}
        />
        <SettingRow
          icon="calendar-outline"
          title="Exam date"
          value={formatDate(examDate, 'dayMonthYear')}
          onPress={() => setEditedSetting('examDate')}
        />
        <SettingRow
          icon="time-outline"
          title="Daily goal"
          value={formatDuration(profile.dailyGoalMin)}
          onPress={() => setEditedSetting('dailyGoalMin')}
        />
        <SettingRow
          icon="moon-outline"
          title="My day starts at"
          value={formatTime(profile.dayStartTime)}
          onPress={() => setEditedSetting('dayStartTime')}
        />
      </ListCard>
      <SectionHeader title="Revision" />
      <ListCard>
        <SettingRow
          icon="notifications-outline"
          title="Reminder"
          value={formatTime(profile.reminderTime)}
          onPress={() => setEditedSetting('reminderTime')}
        />
        <SettingRow
          icon="hourglass-outline"
          title="Daily revision limit"
          value={formatDuration(limitMinutes)}
          onPress={() => setEditedSetting('dailyRevisionLimitMin')}
        />
        <SettingRow
          icon="repeat"
          title="Revision intervals"
          value={intervals.length > 4 ? `${intervals.length} steps` : intervals.join(' · ')}
          isLocked={!isPremium}
          onPress={() => router.openPremiumScreen('Intervals')}
        />
      </ListCard>
      <ReminderPermission />
      {editedSetting && (
        <SettingEditor name={editedSetting} onClose={() => setEditedSetting(null)} />
      )}
    </>
  )
}
