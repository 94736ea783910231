import { pressButton, pressControl } from './interactions'

export async function openLawsOfMotionChapter() {
  await pressControl('tab', 'Syllabus')
  await pressButton(/^Laws of Motion/)
}

export async function openImpulseTopic() {
  await openLawsOfMotionChapter()
  await pressButton(/^Impulse/)
}

export async function openMockTests() {
  await pressControl('tab', 'Progress')
  await pressControl('radio', 'Mock tests')
}
