import { partition } from 'es-toolkit'

import { getCompletion } from '../progress/completion'
import { isMastered, isPriorStudy, listCompletedTopics } from '../progress/topicProgress'
import type { CompletedTopic, ProgressByTopicId, TopicProgress } from '../progress/topicProgress'
import {
  CHAPTERS,
  getChapter,
  listTopics,
  SUBJECT_IDS,
  SUBJECT_NAMES,
  TOPICS,
} from '../syllabus/syllabus'
import type { Chapter, SubjectId } from '../syllabus/syllabus'
import { joinDetails } from '../text/joinDetails'
import type { ExportData } from './exportData'
import { html } from './html'
import type { Html } from './html'
import { prependHeading, renderBar, renderColored, renderRow } from './reportLayout'

// The markers differ in shape, so that they stay distinct in black and white.
const MARKERS = { mastered: '★', completed: '●', priorStudy: '■' }

const LEGEND = html`<small class="topics">
  <span>${MARKERS.mastered} Mastered</span>
  <span>${MARKERS.completed} Completed</span>
  <span>${MARKERS.priorStudy} Studied earlier</span>
  <span>×2 Revised twice</span>
</small>`

/** One row per started chapter, with its completed topics. */
export function renderTopics({ progressByTopicId }: ExportData): Html[] {
  const blocks = SUBJECT_IDS.flatMap((subjectId) => renderSubject(subjectId, progressByTopicId))
  return prependHeading(html`<h2>Topics ${LEGEND}</h2>`, blocks)
}

export function renderNotes({ notesByTopicId }: ExportData): Html[] {
  const blocks = TOPICS.flatMap(({ id, title, subjectId, chapterId }) => {
    const source = joinDetails([SUBJECT_NAMES[subjectId], getChapter(chapterId).title])
    // One block per line lets a long note continue on the next page.
    const lines = (notesByTopicId[id]?.text ?? '').split('\n').filter((line) => line.trim() !== '')
    return prependHeading(
      html`<h4>${renderColored(title, subjectId)} <small>${source}</small></h4>`,
      lines.map((line) => html`<p class="note">${line}</p>`),
    )
  })
  return prependHeading(html`<h2>Notes</h2>`, blocks)
}

function renderSubject(subjectId: SubjectId, progressByTopicId: ProgressByTopicId): Html[] {
  const chapters = CHAPTERS.filter((chapter) => chapter.subjectId === subjectId)
  const { completedCount, totalCount } = getCompletion(progressByTopicId, listTopics(chapters))
  if (completedCount === 0) return []

  const [startedChapters, remainingChapters] = partition(
    chapters,
    ({ topics }) => getCompletion(progressByTopicId, topics).completedCount > 0,
  )
  const rows = startedChapters.map((chapter) => renderChapter(chapter, progressByTopicId))
  if (remainingChapters.length > 0) {
    const titles = joinDetails(remainingChapters.map(({ title }) => title))
    rows.push(renderRow('chapter', ['Chapters still to come', '', html`<small>${titles}</small>`]))
  }
  const name = renderColored(SUBJECT_NAMES[subjectId], subjectId)
  const total = `${completedCount} of ${totalCount} topics`
  return prependHeading(html`<h3>${name} <small>${total}</small></h3>`, rows)
}

function renderChapter(
  { title, subjectId, topics }: Chapter,
  progressByTopicId: ProgressByTopicId,
): Html {
  const { completedCount, totalCount, ratio } = getCompletion(progressByTopicId, topics)
  const topicLabels = listCompletedTopics(progressByTopicId, topics).map(renderTopic)
  return renderRow('chapter', [
    html`<b>${title}</b>`,
    html`<small class="meter"
      >${renderBar(ratio, subjectId)}${completedCount}/${totalCount}</small
    >`,
    html`<div class="topics">${topicLabels}</div>`,
  ])
}

function renderTopic({ topic, progress }: CompletedTopic): Html {
  const revisionCount = progress.revisionDates.length
  const marker = renderColored(getMarker(progress), topic.subjectId)
  const suffix = revisionCount > 0 ? `×${revisionCount}` : ''
  return html`<span>${marker} ${topic.title} <small>${suffix}</small></span>`
}

function getMarker(progress: TopicProgress): string {
  if (isMastered(progress)) return MARKERS.mastered
  return isPriorStudy(progress) ? MARKERS.priorStudy : MARKERS.completed
}
