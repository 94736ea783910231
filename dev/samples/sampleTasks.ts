import type { TaskInput } from '../../src/planner/task'
import type { Account } from '../../src/state/account'
import { saveTask, setTaskDone } from '../../src/state/taskActions'
import { addDays } from '../../src/time/localDate'
import type { LocalDate } from '../../src/time/localDate'

export async function recordSampleTasks(account: Account, today: LocalDate): Promise<void> {
  async function addTask(title: string, fields: Partial<TaskInput>): Promise<string> {
    const id = account.services.random.createUuid()
    const defaults = { topicId: null, dueOn: today, dueTime: null, estMinutes: 60 }
    await saveTask(account, id, { title, priority: 'medium', ...defaults, ...fields })
    return id
  }

  const tomorrow = addDays(today, 1)
  await addTask('Impulse: solve 40 questions', {
    topicId: 'physics-laws-of-motion-impulse',
    dueTime: '18:00',
    priority: 'high',
  })
  await addTask('Read NCERT: DNA replication', {
    topicId: 'botany-molecular-basis-dna-replication',
    dueTime: '21:00',
    estMinutes: 45,
  })
  await addTask('Go through Full test 6 mistakes', {
    dueOn: tomorrow,
    dueTime: '10:00',
    priority: 'high',
    estMinutes: 90,
  })
  await addTask('Formula sheet for Electrostatics', { dueOn: tomorrow, estMinutes: 30 })
  await addTask('Make flashcards for plant families', {
    dueOn: null,
    priority: 'low',
    estMinutes: null,
  })
  await setTaskDone(account, await addTask('Coaching homework', { estMinutes: 120 }), true)
}
