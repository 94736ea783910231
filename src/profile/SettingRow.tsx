import type { ReactNode } from 'react'

import { joinDetails } from '../text/joinDetails'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import type { IconName } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { DEFAULT_MIN_WIDTH } from '../ui/useIsNarrow'

interface SettingRowProps {
  icon: IconName
  title: string
  value?: string
  isLocked?: boolean
  isDestructive?: boolean
  hasChevron?: boolean
  onPress(): void
}

export function SettingRow({
  icon,
  title,
  value,
  isLocked,
  isDestructive,
  hasChevron = !isDestructive,
  onPress,
}: SettingRowProps): ReactNode {
  return (
    <ListRow
      aria-label={joinDetails([title, value, isLocked && 'Premium'])}
      leading={<Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      title={title}
      titleColor={isDestructive ? 'danger' : 'text'}
      trailing={isLocked && <Icon name="lock-closed" size={14} color="textSecondary" />}
      value={value !== undefined && <AppText color="textSecondary">{value}</AppText>}
      minInlineWidth={DEFAULT_MIN_WIDTH}
      hasChevron={hasChevron}
      onPress={onPress}
    />
  )
}
