import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { useSuggestions } from '../../state/suggestionHooks'
import { SPACING } from '../../theme/scales'
import { SectionHeader } from '../../ui/SectionHeader'
import { SuggestionItem } from './SuggestionItem'

export function SuggestionStrip(): ReactNode {
  const suggestions = useSuggestions()
  if (suggestions.length === 0) return null
  return (
    <>
      <SectionHeader title="Suggestions" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {suggestions.map((suggestion) => (
          <SuggestionItem key={suggestion.topic.id} suggestion={suggestion} />
        ))}
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.edge },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.edge },
})
