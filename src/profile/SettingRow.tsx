import type { ReactNode } from 'react'

import { joinDetails } from '../text/joinDetails'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import type { IconName } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { useIsNarrow } from '../ui/useIsNarrow'

interface SettingRowProps {
  icon: IconName
  title: string
  value?: string
  isLocked?: boolean
  isDestructive?: boolean
  onPress(): void
}

export function SettingRow({
  icon,
  title,
  value,
  isLocked,
  isDestructive,
  onPress,
}: SettingRowProps): ReactNode {
  const isNarrow = useIsNarrow()
  return (
    <ListRow
      aria-label={joinDetails([title, value, isLocked && 'Premium'])}
      leading={<Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      title={title}
      titleColor={isDestructive ? 'danger' : 'text'}
      detail={isNarrow && value}
      trailing={
        <>
          {isLocked && <Icon name="lock-closed" size={14} color="textSecondary" />}
          {value && !isNarrow && <AppText color="textSecondary">{value}</AppText>}
        </>
      }
      hasChevron={!isDestructive}
      onPress={onPress}
    />
  )
}
