import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADII } from '../theme/scales'
import { getTint } from '../theme/themes'
import type { Tone } from '../theme/themes'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { useIsLargeText } from './useIsNarrow'

interface IconTileProps {
  icon?: IconName
  /** Shown when there is no icon. */
  text?: string
  tone?: Tone
  size?: 'medium' | 'large'
}

/** With large text a medium tile is left out, so that long words beside it stay whole. */
export function IconTile({
  icon,
  text,
  tone = 'accent',
  size = 'medium',
}: IconTileProps): ReactNode {
  const backgroundColor = getTint(useTheme(), tone)
  const isLargeText = useIsLargeText()
  if (isLargeText && size === 'medium') return null
  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor }]}>
      {icon ? (
        <Icon name={icon} color={tone} />
      ) : (
        <AppText variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  medium: { width: 36, height: 36 },
  large: { width: 52, height: 52 },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.medium },
})
