import { useState } from 'react'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import type { FieldValues } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { Callout } from '../ui/Callout'
import { DividedList } from '../ui/DividedList'
import { Field } from '../ui/fields/Field'
import type { FieldProps } from '../ui/fields/fieldProps'
import { SelectBox } from '../ui/fields/SelectBox'
import { Row } from '../ui/Row'
import { TextButton } from '../ui/TextButton'
import { searchTopics } from './searchTopics'
import { findTopic } from './syllabus'
import type { Topic } from './syllabus'
import { TopicMatchRow } from './TopicMatchRow'
import { TopicSearchInput } from './TopicSearchInput'

const MAX_MATCH_COUNT = 8

export function TopicField<Values extends FieldValues>({
  form,
  name,
  label,
  action,
}: FieldProps<Values> & { action?: ReactNode }): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name })
  const [query, setQuery] = useState<string | null>(null)
  const matches = searchTopics(query ?? '').slice(0, MAX_MATCH_COUNT)

  function selectTopic(topic: Topic): void {
    onChange(topic.id)
    setQuery(null)
  }

  return (
    <Field label={label} action={action}>
      {query === null ? (
        <SelectBox
          label={label}
          icon="search-outline"
          valueText={findTopic(value)?.title ?? null}
          placeholder="Choose a topic"
          isOpen={false}
          onPress={() => setQuery('')}
          onClear={() => onChange(null)}
        />
      ) : (
        <>
          <Row gap="md">
            <View style={styles.input}>
              <TopicSearchInput query={query} onChange={setQuery} />
            </View>
            <TextButton
              label="Cancel"
              accessibilityLabel="Cancel topic search"
              onPress={() => setQuery(null)}
            />
          </Row>
          {query.trim() !== '' && matches.length === 0 && (
            <Callout message="No topic matches. Try a shorter word." />
          )}
          <DividedList>
            {matches.map((match) => (
              <TopicMatchRow
                key={match.topic.id}
                match={match}
                onPress={() => selectTopic(match.topic)}
              />
            ))}
          </DividedList>
        </>
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  input: { flex: 1 },
})
