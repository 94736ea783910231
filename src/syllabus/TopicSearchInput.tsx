import type { ReactNode } from 'react'

import { Input } from '../ui/fields/Input'

export function TopicSearchInput({
  query,
  onChange,
}: {
  query: string
  onChange(query: string): void
}): ReactNode {
  return (
    <Input
      aria-label="Search topics"
      placeholder="Topic, chapter or keyword"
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
