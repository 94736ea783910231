import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADII, SPACING } from '../theme/scales'
import { getTint } from '../theme/themes'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Row } from './Row'
import { useAnnouncement } from './useAnnouncement'

export interface CalloutProps {
  message: string
  icon?: IconName
  tone?: 'accent' | 'warning' | 'danger'
  /** Defaults to `true` for warnings and errors. */
  isAnnounced?: boolean
}

export function Callout({
  message,
  icon,
  tone = 'accent',
  isAnnounced = tone !== 'accent',
}: CalloutProps): ReactNode {
  const theme = useTheme()
  useAnnouncement(isAnnounced ? message : undefined)
  return (
    <Row
      style={[
        styles.callout,
        { backgroundColor: theme.colors.surface, borderColor: theme.colors.cardBorder },
      ]}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: getTint(theme, tone) }]} />
      {icon && <Icon name={icon} color={tone} />}
      <AppText style={styles.message}>{message}</AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  callout: { padding: SPACING.md, borderWidth: 1, borderRadius: RADII.medium, overflow: 'hidden' },
  message: { flex: 1 },
})
