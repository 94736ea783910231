import type { ReactNode } from 'react'

import { Celebration } from '../../progress/Celebration'
import { useAccount, useAccountState } from '../../state/hooks'
import { clearMilestone } from '../../state/overlayActions'

export function MilestoneOverlay(): ReactNode {
  const account = useAccount()
  const milestone = useAccountState((state) => state.milestone)
  return milestone && <Celebration milestone={milestone} onEnd={() => clearMilestone(account)} />
}
