import { useEffect } from 'react'
import type { ReactNode } from 'react'

import { Input } from '../ui/fields/Input'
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
    />
  )
}
