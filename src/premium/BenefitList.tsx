import type { ReactNode } from 'react'

import { MAX_INTERVAL_COUNT } from '../revisions/intervals'
import type { IconName } from '../ui/Icon'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'stats-chart-outline',
    title: 'Full analytics',
    detail: 'Every week and month, not only 7 days',
  },
  {
    icon: 'options-outline',
    title: 'Your own revision schedule',
    detail: `Up to ${MAX_INTERVAL_COUNT} steps instead of 1-7-30`,
  },
  {
    icon: 'cloud-done-outline',
    title: 'Unlimited backup',
    detail: 'All your study sessions and photos',
  },
  { icon: 'download-outline', title: 'Export', detail: 'Spreadsheet and PDF' },
  { icon: 'eye-off-outline', title: 'No ads', detail: 'Nothing between you and the syllabus' },
]

export function BenefitList(): ReactNode {
  return (
    <ListCard>
      {BENEFITS.map(({ icon, title, detail }) => (
        <ListRow key={title} leading={<IconTile icon={icon} />} title={title} detail={detail} />
      ))}
    </ListCard>
  )
}
