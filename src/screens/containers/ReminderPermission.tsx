import type { ReactNode } from 'react'

import { PermissionBanner } from '../../reminders/PermissionBanner'
import { useAccount, useAccountState } from '../../state/hooks'
import { enableNotifications } from '../../state/reminderActions'

export function ReminderPermission(): ReactNode {
  const account = useAccount()
  const permission = useAccountState((state) => state.notificationPermission)
  if (permission === null || permission === 'granted') return null
  return <PermissionBanner permission={permission} onEnable={() => enableNotifications(account)} />
}
