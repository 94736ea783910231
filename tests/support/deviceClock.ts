import { completeRevisions } from '../../src/state/revisionActions'
import { completeTopics } from '../../src/state/topicActions'
import type { Topic } from '../../src/syllabus/syllabus'
import type { TestDevice } from './testDevice'

/** Moves the clock and brings the app to the foreground. */
export function resumeOn({ services }: TestDevice, date: string, time?: string) {
  services.clock.setTime(date, time)
  services.lifecycle.emit(true)
}

/** Completes `topic` on 9 January and revises it on time. Ends on 17 January, due 16 February. */
export async function advanceToStageTwo(device: TestDevice, topic: Topic) {
  await completeTopics(device.account, [topic])
  for (const date of ['2027-01-10', '2027-01-17']) {
    resumeOn(device, date)
    await completeRevisions(device.account, [topic])
  }
}
