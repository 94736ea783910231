import type { ReactNode } from 'react'

import { SuggestionCard } from '../../planner/SuggestionCard'
import type { Suggestion } from '../../planner/suggestions'
import { useAccount, useAccountState } from '../../state/hooks'
import { selectOverallCompletion } from '../../state/selectors'
import { useSuggestionNote } from '../../state/suggestionHooks'
import { acceptSuggestion, dismissSuggestion } from '../../state/taskActions'

export function SuggestionItem({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const account = useAccount()
  const { completedCount } = useAccountState(selectOverallCompletion)
  const note = useSuggestionNote(suggestion)
  return (
    <SuggestionCard
      suggestion={suggestion}
      hasProgress={completedCount > 0}
      note={note}
      onAdd={() => acceptSuggestion(account, suggestion)}
      onDismiss={() => dismissSuggestion(account, suggestion)}
    />
  )
}
