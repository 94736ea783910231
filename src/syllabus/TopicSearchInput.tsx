import { useEffect } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../theme/scales'
import { Input } from '../ui/fields/Input'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { prepareSearchIndex } from './searchTopics'

export function TopicSearchInput({
  query,
  onChange,
}: {
  query: string
  onChange(query: string): void
}): ReactNode {
  // Builds the index while the keyboard opens, not on the first keystroke.
  useEffect(() => prepareSearchIndex(), [])
  return (
    <View style={styles.box}>
      <Input
        aria-label="Search topics"
        placeholder="Topic or chapter"
        value={query}
        maxLength={100}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" size={18} color="textSecondary" />
      </View>
      {query !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            size={20}
            color="textSecondary"
            label="Clear"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingHorizontal: 38 },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0, padding: SPACING.md },
})
