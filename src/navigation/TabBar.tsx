import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { TabScreenName } from '../screens/routes'
import { RADII, SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { AppText } from '../ui/AppText'
import { Blur } from '../ui/Blur'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'
import { TABS } from './tabs'

interface TabBarProps {
  selectedIndex: number
  onSelect(screen: TabScreenName, index: number): void
}

export function TabBar({ selectedIndex, onSelect }: TabBarProps): ReactNode {
  const { colors, floatingShadow } = useTheme()
  return (
    <View
      role="tablist"
      style={[styles.bar, { borderColor: colors.cardBorder, boxShadow: floatingShadow }]}
    >
      <Blur intensity={60} fill="floatingSurface" borderRadius={RADII.sheet} />
      {TABS.map(({ screen, icon }, index) => {
        const isSelected = index === selectedIndex
        const color = isSelected ? 'onAccent' : 'textSecondary'
        return (
          <Touchable
            key={screen}
            role="tab"
            aria-label={screen}
            aria-selected={isSelected}
            onPress={() => onSelect(screen, index)}
            style={[styles.tab, isSelected && { backgroundColor: colors.accent }]}
          >
            <Icon name={icon} size={22} color={color} />
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.15}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {screen}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: 5, borderWidth: 1, borderRadius: RADII.sheet + 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm - 1,
    borderRadius: 16,
  },
})
