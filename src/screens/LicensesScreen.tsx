import { useState } from 'react'
import type { ReactNode } from 'react'

import licenses from '../../assets/licenses.generated.json'
import { AppText } from '../ui/AppText'
import { GlassCard } from '../ui/GlassCard'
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
          <>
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
            </ListCard>
            {isExpanded && (
              <GlassCard>
                <AppText variant="label">{copyright}</AppText>
                <AppText variant="detail" color="textSecondary">
                  {licenses.texts[textIndex]}
                </AppText>
              </GlassCard>
            )}
          </>
        )
      }}
    >
      <AppText color="textSecondary">Smaran is built with this open-source software.</AppText>
    </ListScreen>
  )
}
