import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { RADII, SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { RISE_IN } from './animations'
import { AppText } from './AppText'
import { Touchable } from './Touchable'
import { useAnnouncement } from './useAnnouncement'
import { useTimeout } from './useTimeout'

const VISIBLE_MS = 7000

interface SnackbarProps {
  message: {
    title: string
    detail?: string
    undo?: () => unknown
    openSystemSettings?: () => unknown
  }
  onDismiss(): void
}

export function Snackbar({ message, onDismiss }: SnackbarProps): ReactNode {
  const { colors, floatingShadow } = useTheme()
  const { title, detail, undo, openSystemSettings } = message
  const action = undo ?? openSystemSettings
  useAnnouncement(detail ? `${title}. ${detail}` : title)
  useTimeout(onDismiss, VISIBLE_MS, message)

  function dismissAndRunAction(): void {
    onDismiss()
    action?.()
  }

  return (
    <Animated.View
      entering={RISE_IN}
      style={[
        styles.snackbar,
        { backgroundColor: colors.inverseSurface, boxShadow: floatingShadow },
      ]}
    >
      <View accessible role="alert" style={styles.text}>
        <AppText variant="bodyStrong" color="onInverseSurface" numberOfLines={2}>
          {title}
        </AppText>
        {detail && <AppText color="onInverseSurface">{detail}</AppText>}
      </View>
      {action && (
        <Touchable onPress={dismissAndRunAction}>
          <AppText variant="bodyStrong" color="onInverseSurface" isCentered>
            {undo ? 'Undo' : 'Settings'}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
})
