import type { ReactNode } from 'react'

import { useAccountState } from '../../state/hooks'
import { selectIsDisconnected } from '../../state/selectors'
import { formatCount } from '../../text/formatNumber'
import { Chip } from '../../ui/Chip'
import { IconButton } from '../../ui/IconButton'
import { useIsNarrow } from '../../ui/useIsNarrow'
import { useRouter } from '../useRouter'

/** Hidden while sync works, so that it does not flash after every tap. */
export function SyncBadge({ isCompact }: { isCompact?: boolean }): ReactNode {
  const router = useRouter()
  const isDisconnected = useAccountState(selectIsDisconnected)
  const pendingCount = useAccountState((state) => (isDisconnected ? state.pendingActionCount : 0))
  const isShortened = useIsNarrow() || isCompact
  const openSettings = (): void => router.navigate('Settings')

  if (!isDisconnected) return null
  if (pendingCount === 0) {
    return (
      <IconButton
        icon="cloud-offline-outline"
        size={20}
        color="textSecondary"
        label="Offline"
        onPress={openSettings}
      />
    )
  }
  return (
    <Chip
      icon="cloud-offline-outline"
      label={isShortened ? String(pendingCount) : `${pendingCount} pending`}
      aria-label={formatCount(pendingCount, 'pending change')}
      onPress={openSettings}
    />
  )
}
