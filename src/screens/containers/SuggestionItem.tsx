import type { ReactNode } from 'react'

import { SuggestionCard } from '../../planner/SuggestionCard'
import type { Suggestion } from '../../planner/suggestions'
import { useAccount } from '../../state/hooks'
import { useSuggestionNote } from '../../state/suggestionHooks'
import { acceptSuggestion, dismissSuggestion } from '../../state/taskActions'

export function SuggestionItem({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const account = useAccount()
  const note = useSuggestionNote(suggestion)
  return (
    <SuggestionCard
      suggestion={suggestion}
      note={note}
      onAdd={() => acceptSuggestion(account, suggestion)}
      onDismiss={() => dismissSuggestion(account, suggestion)}
    />
  )
}
