import type { ReactNode } from 'react'

import { Button } from '../ui/Button'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { WIDE_LAYOUT_MIN_WIDTH } from '../ui/useIsNarrow'

interface PermissionBannerProps {
  permission: 'undetermined' | 'denied'
  onEnable(): void
}

export function PermissionBanner({ permission, onEnable }: PermissionBannerProps): ReactNode {
  const isDenied = permission === 'denied'
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="notifications-off-outline" tone="warning" />}
        title="Reminders are off"
        detail={
          isDenied
            ? 'Allow notifications in your phone’s settings.'
            : 'Allow notifications to hear when revisions are due.'
        }
        minInlineWidth={WIDE_LAYOUT_MIN_WIDTH}
        trailingControl={
          <Button
            variant="tonal"
            size="small"
            label={isDenied ? 'Open settings' : 'Turn on'}
            onPress={onEnable}
          />
        }
      />
    </ListCard>
  )
}
