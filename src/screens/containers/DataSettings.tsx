import { useState } from 'react'
import type { ReactNode } from 'react'

import { DeleteAccountSheet } from '../../profile/DeleteAccountSheet'
import { SettingRow } from '../../profile/SettingRow'
import { SignOutSheet } from '../../profile/SignOutSheet'
import { deleteAccount, signOut } from '../../state/authActions'
import { useAccount, useAccountState, useApp } from '../../state/hooks'
import { selectIsPremium } from '../../state/selectors'
import { ListCard } from '../../ui/ListCard'
import { SectionHeader } from '../../ui/SectionHeader'
import { useRouter } from '../useRouter'

export function DataSettings(): ReactNode {
  const app = useApp()
  const account = useAccount()
  const router = useRouter()
  const isPremium = useAccountState(selectIsPremium)
  const isOnline = useAccountState((state) => state.isOnline)
  const unsyncedCount = useAccountState(
    (state) => state.pendingActionCount + state.rejectedRecordCount,
  )
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  return (
    <>
      <SectionHeader title="Your data" />
      <ListCard>
        <SettingRow
          icon="download-outline"
          title="Export"
          isLocked={!isPremium}
          onPress={() => router.openPremiumScreen('Export')}
        />
        <SettingRow
          icon="log-out-outline"
          title="Sign out"
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <SettingRow
          icon="trash-outline"
          title="Delete my data"
          isDestructive
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      {openSheet === 'signOut' && (
        <SignOutSheet
          unsyncedCount={unsyncedCount}
          onConfirm={() => signOut(app, account)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteAccountSheet
          isOnline={isOnline}
          isPremium={isPremium}
          onDelete={() => deleteAccount(app, account)}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
