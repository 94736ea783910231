import { deburr, once, sortBy } from 'es-toolkit'

import { normalizeInput } from '../text/parseNumber'
import { getChapter, TOPICS } from './syllabus'
import type { Topic } from './syllabus'

export interface TopicMatch {
  topic: Topic
  /** Explains a match that the title alone does not. */
  matchedKeyword: string | null
}

interface IndexEntry {
  topic: Topic
  title: string
  keywords: string[]
  fullText: string
}

const getSearchIndex = once((): IndexEntry[] =>
  TOPICS.map((topic) => {
    const title = toSearchText(topic.title)
    const keywords = topic.keywords.map(toSearchText)
    const chapterTitle = toSearchText(getChapter(topic.chapterId).title)
    return { topic, title, keywords, fullText: [title, ...keywords, chapterTitle].join('') }
  }),
)

/** Each query word must start a word of the title, a keyword or the chapter. Titles rank first. */
export function searchTopics(query: string): TopicMatch[] {
  const terms = toSearchText(query).match(/ \S+/g)
  if (!terms) return []

  const matches = getSearchIndex()
    .filter((entry) => terms.every((term) => entry.fullText.includes(term)))
    .map((entry) => ({ entry, missingTerms: terms.filter((term) => !entry.title.includes(term)) }))

  return sortBy(matches, [(match) => match.missingTerms.length]).map(({ entry, missingTerms }) => ({
    topic: entry.topic,
    matchedKeyword: findKeyword(entry, missingTerms),
  }))
}

function findKeyword({ topic, keywords }: IndexEntry, terms: string[]): string | null {
  const index = keywords.findIndex((keyword) => terms.some((term) => keyword.includes(term)))
  return topic.keywords[index] ?? null
}

/** A space precedes every word, so that `includes(' word')` is a prefix match. */
function toSearchText(text: string): string {
  const words = deburr(normalizeInput(text))
    .toLowerCase()
    .replace(/['‘’]/g, '')
    .replace(/[\s.,:;?()/"“”-]+/g, ' ')
    .replaceAll('&', 'and')
  return ` ${words}`
}
