import { groupBy } from 'es-toolkit'

import { getChapter } from './syllabus'
import type { Chapter, Topic } from './syllabus'

export interface ChapterGroup<Item> {
  chapter: Chapter
  items: Item[]
}

/** Chapters appear in the order of their first item. */
export function groupByChapter<Item extends { topic: Topic }>(items: Item[]): ChapterGroup<Item>[] {
  const itemsByChapterId = groupBy(items, (item) => item.topic.chapterId)
  return Object.entries(itemsByChapterId).map(([chapterId, chapterItems]) => ({
    chapter: getChapter(chapterId),
    items: chapterItems,
  }))
}
