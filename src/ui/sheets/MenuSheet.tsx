import { useState } from 'react'
import type { ReactNode } from 'react'

import { DividedList } from '../DividedList'
import type { IconName } from '../Icon'
import { IconTile } from '../IconTile'
import { ListRow } from '../ListRow'
import { Sheet } from './Sheet'
import { useSheet } from './useSheet'

export interface MenuItem {
  icon: IconName
  label: string
  detail?: string
  onSelect(): unknown
}

interface MenuSheetProps {
  title: string
  items: MenuItem[]
  onClose(): void
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  const sheet = useSheet(onClose)
  // A selection changes `items` while the sheet is still sliding away.
  const [initialItems] = useState(items)

  function selectItem(item: MenuItem): void {
    sheet.close()
    item.onSelect()
  }

  return (
    <Sheet title={title} controller={sheet}>
      <DividedList>
        {initialItems.map((item) => (
          <ListRow
            key={item.label}
            leading={<IconTile icon={item.icon} />}
            title={item.label}
            detail={item.detail}
            onPress={() => selectItem(item)}
          />
        ))}
      </DividedList>
    </Sheet>
  )
}
