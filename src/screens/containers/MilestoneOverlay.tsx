import type { ReactNode } from 'react'

import { Celebration } from '../../progress/Celebration'
import { useAccount, useAccountState } from '../../state/hooks'

export function MilestoneOverlay(): ReactNode {
  const { store } = useAccount()
  const milestone = useAccountState((state) => state.milestone)
  return (
    milestone && (
      <Celebration milestone={milestone} onEnd={() => store.setState({ milestone: null })} />
    )
  )
}
