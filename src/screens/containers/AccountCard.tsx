import type { ReactNode } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { describeSyncStatus } from '../../profile/syncStatus'
import { useAccount, useAccountState } from '../../state/hooks'
import { selectIsPremium, selectProfile } from '../../state/selectors'
import { Button } from '../../ui/Button'
import { IconTile } from '../../ui/IconTile'
import { ListCard } from '../../ui/ListCard'
import { ListRow } from '../../ui/ListRow'
import { TextButton } from '../../ui/TextButton'
import { useRouter } from '../useRouter'

export function AccountCard(): ReactNode {
  const { authenticator, jobs } = useAccount()
  const router = useRouter()
  const { displayName } = useAccountState(selectProfile)
  const isPremium = useAccountState(selectIsPremium)
  const isOnline = useAccountState((state) => state.isOnline)
  const isSyncing = useAccountState((state) => state.isSyncing)
  const { icon, title, detail } = useAccountState(
    useShallow((state) => describeSyncStatus(state, state.localState.lastSyncedAt)),
  )

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="person-outline" />}
        title={displayName ?? 'Your account'}
        detail={authenticator.getCredentials().email}
      />
      <ListRow
        leading={<IconTile icon="ribbon-outline" />}
        title={isPremium ? 'Premium plan' : 'Free plan'}
        trailingControl={
          <Button
            size="small"
            variant={isPremium ? 'tonal' : 'primary'}
            label={isPremium ? 'View plan' : 'Upgrade'}
            onPress={() => router.navigate('Paywall')}
          />
        }
      />
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        detail={detail}
        trailingControl={
          isOnline && (
            <TextButton label={isSyncing ? 'Syncing…' : 'Sync now'} onPress={jobs.sync.runNow} />
          )
        }
      />
    </ListCard>
  )
}
