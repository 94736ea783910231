import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

import type { Ad, AdPlacement, AdSlot } from '../services/adSlot'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Pill } from '../ui/Pill'
import { TextButton } from '../ui/TextButton'

interface AdBannerProps {
  adSlot: AdSlot
  placement: AdPlacement
  onRemoveAds(): void
}

export function AdBanner({ adSlot, placement, onRemoveAds }: AdBannerProps): ReactNode {
  const [ad, setAd] = useState<Ad | null>(null)

  useEffect(() => {
    adSlot.loadAd(placement).then(setAd, console.warn)
  }, [adSlot, placement])

  if (!ad) return null
  return (
    <ListCard>
      <ListRow
        leading={<Pill tone="warning" label="Ad" />}
        title={ad.title}
        detail={ad.body}
        trailingControl={<TextButton label="Remove ads" onPress={onRemoveAds} />}
      />
    </ListCard>
  )
}
