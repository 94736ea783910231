import { once, sortBy, uniqBy } from 'es-toolkit'

import { listQueryForms, toIndexText } from './searchText'
import { CHAPTERS } from './syllabus'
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
  CHAPTERS.flatMap((chapter) => {
    const chapterTitle = toIndexText(chapter.title)
    return chapter.topics.map((topic) => {
      const title = toIndexText(topic.title)
      const keywords = topic.keywords.map(toIndexText)
      return { topic, title, keywords, fullText: [title, ...keywords, chapterTitle].join('') }
    })
  }),
)

/** Building the index takes several frames, so a search field calls this before any keystroke. */
export function prepareSearchIndex(): void {
  getSearchIndex()
}

/** Each query word must start a word of the title, a keyword or the chapter. Titles rank first. */
export function searchTopics(query: string): TopicMatch[] {
  return uniqBy(listQueryForms(query).flatMap(listMatches), ({ topic }) => topic)
}

function listMatches(terms: string[]): TopicMatch[] {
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
