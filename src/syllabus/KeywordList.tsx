import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Pill } from '../ui/Pill'
import { Row } from '../ui/Row'
import type { Topic } from './syllabus'

export function KeywordList({ topic }: { topic: Topic }): ReactNode {
  const keywords = topic.keywords.filter(
    (keyword) => keyword.toLowerCase() !== topic.title.toLowerCase(),
  )
  return (
    <Row canWrap style={styles.list}>
      {keywords.map((keyword) => (
        <Pill key={keyword} label={keyword} />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  list: { columnGap: 6, rowGap: 6 },
})
