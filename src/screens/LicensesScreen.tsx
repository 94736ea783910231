import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import licenses from '../../assets/licenses.generated.json'
import { SPACING } from '../theme/scales'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { ListScreen } from '../ui/ListScreen'
import { useRouter } from './useRouter'

export function LicensesScreen(): ReactNode {
  const router = useRouter()
  const [expandedName, setExpandedName] = useState<string | null>(null)
  return (
    <ListScreen
      title="Licences"
      onBack={router.goBack}
      items={licenses.packages}
      getKey={({ name }) => name}
      renderItem={({ name, license, copyright, textIndex }) => {
        const isExpanded = name === expandedName
        return (
          <ListCard>
            <ListRow
              title={name}
              detail={license}
              trailing={
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
              }
              aria-expanded={isExpanded}
              onPress={() => setExpandedName(isExpanded ? null : name)}
            />
            {isExpanded && (
              <View style={styles.text}>
                <AppText variant="label">{copyright}</AppText>
                <AppText variant="detail" color="textSecondary">
                  {licenses.texts[textIndex]}
                </AppText>
              </View>
            )}
          </ListCard>
        )
      }}
    >
      <AppText color="textSecondary">Smaran is built with this open-source software.</AppText>
    </ListScreen>
  )
}

const styles = StyleSheet.create({
  text: { gap: SPACING.sm, paddingVertical: SPACING.md },
})
