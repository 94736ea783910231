import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { preventLineBreaks } from '../text/preventLineBreaks'
import { RADII, SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { AppText } from '../ui/AppText'
import { Blur } from '../ui/Blur'
import { BlurScope } from '../ui/BlurScope'
import { Button } from '../ui/Button'
import { IconTile } from '../ui/IconTile'

interface PremiumLockProps {
  /** Shown blurred behind the message. It must hold nothing that is locked. */
  children: ReactNode
  onUpgrade(): void
}

export function PremiumLock({ children, onUpgrade }: PremiumLockProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View style={[styles.lock, { borderColor: colors.cardBorder }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
        <BlurScope style={styles.preview} overlay={<Blur intensity={24} fill="frost" />}>
          {children}
        </BlurScope>
      </View>
      <View style={[styles.message, { backgroundColor: colors.surface }]}>
        <IconTile icon="lock-closed" />
        <AppText role="heading" variant="heading" isCentered>
          See every week and month
        </AppText>
        <AppText color="textSecondary" isCentered>
          The free plan shows your {preventLineBreaks('last 7 days')}.
        </AppText>
        <Button size="small" label="Unlock with Premium" onPress={onUpgrade} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  lock: {
    minHeight: 370,
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  inert: { pointerEvents: 'none' },
  preview: { flex: 1, gap: SPACING.md },
  message: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
})
