import type { ReactNode } from 'react'

import { AdBanner } from '../../premium/AdBanner'
import type { AdPlacement } from '../../services/adSlot'
import { useAccount, useAccountState } from '../../state/hooks'
import { selectIsPremium } from '../../state/selectors'
import { useRouter } from '../useRouter'

export function FreeTierAd({ placement }: { placement: AdPlacement }): ReactNode {
  const { adSlot } = useAccount().services
  const router = useRouter()
  const isPremium = useAccountState(selectIsPremium)
  if (isPremium) return null
  return (
    <AdBanner
      adSlot={adSlot}
      placement={placement}
      onRemoveAds={() => router.navigate('Paywall')}
    />
  )
}
