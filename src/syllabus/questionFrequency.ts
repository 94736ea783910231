import type { Chapter } from './syllabus'

const PAST_PAPER_COUNT = 4

/** The counts are model-labelled and come from few papers, so only a band is shown. */
export function describeQuestionFrequency({
  pastQuestionCount,
}: Pick<Chapter, 'pastQuestionCount'>): string {
  const questionsPerPaper = pastQuestionCount / PAST_PAPER_COUNT
  if (questionsPerPaper >= 5) return '5+ questions a paper'
  if (questionsPerPaper >= 3) return '3–5 questions a paper'
  if (questionsPerPaper >= 2) return '2–3 questions a paper'
  if (questionsPerPaper >= 1) return '1–2 questions a paper'
  return 'Up to 1 question a paper'
}
