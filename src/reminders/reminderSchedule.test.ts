import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'

import {
  createDueTopic,
  createImportedTopic,
  createPlanInput,
} from '../../tests/support/planBuilders'
import { createTask } from '../../tests/support/studyBuilders'
import { DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import type { Task } from '../planner/task'
import { addDays, toLocalDate, toTimestamp } from '../time/localDate'
import { listReminders } from './reminderSchedule'
import type { ReminderInput } from './reminderSchedule'

const DUE_TODAY = createPlanInput({ completedTopics: [createDueTopic(IMPULSE, '2027-01-09')] })
const DUE_TOMORROW = createPlanInput({ completedTopics: [createDueTopic(IMPULSE, '2027-01-10')] })

function listRemindersAt(time: string, overrides: Partial<ReminderInput>) {
  return listReminders(
    {
      planInput: createPlanInput(),
      tasks: [],
      reminderTime: '20:00',
      dayStartTime: '00:00',
      ...overrides,
    },
    toTimestamp('2027-01-09', time),
  )
}

describe('daily reminders', () => {
  it('lists none when nothing is due', () => {
    expect(listRemindersAt('10:00', {})).toEqual([])
  })

  it('lists one a day from the due date to 14 days after today', () => {
    const reminders = listRemindersAt('10:00', { planInput: DUE_TOMORROW })

    const dates = reminders.map(({ at }) => toLocalDate(at))
    expect(dates).toHaveLength(14)
    expect(dates[0]).toBe('2027-01-10')
    expect(dates.at(-1)).toBe('2027-01-23')
  })

  it.each([
    ['19:59', '2027-01-09'],
    ['20:00', '2027-01-10'],
  ])('at %s lists the first one for %s', (time, expectedDate) => {
    const [reminder] = listRemindersAt(time, { planInput: DUE_TODAY })

    expect(reminder.at).toBe(toTimestamp(expectedDate, '20:00'))
  })

  it('counts due and extra revisions together', () => {
    const completedTopics = [...DUE_TODAY.completedTopics, createImportedTopic(DNA_REPLICATION)]

    const [reminder] = listRemindersAt('10:00', { planInput: createPlanInput({ completedTopics }) })

    expect(reminder).toMatchObject({
      title: '2 revisions due',
      body: 'About 25 min keeps what you learnt fresh.',
    })
  })

  it('mentions Catch up when due revisions exceed the limit', () => {
    const completedTopics = [IMPULSE, DNA_REPLICATION].map((topic) =>
      createDueTopic(topic, '2027-01-09'),
    )
    const planInput = createPlanInput({ completedTopics, limitMinutes: 20 })

    const [reminder] = listRemindersAt('10:00', { planInput })

    expect(reminder.body).toBe('You need not do them all today. Catch up spreads them out.')
  })

  it('lists none for extra revisions from exam day', () => {
    const completedTopics = [createImportedTopic(IMPULSE)]
    const planInput = createPlanInput({ completedTopics, examDate: '2027-01-10' })

    expect(listRemindersAt('10:00', { planInput })).toMatchObject([{ id: 'revisions:2027-01-09' }])
  })

  it('assigns a reminder before the day start to the previous study date', () => {
    const input = { planInput: DUE_TOMORROW, reminderTime: '01:00', dayStartTime: '04:00' }

    const [reminder] = listRemindersAt('10:00', input)

    expect(reminder.at).toBe(toTimestamp('2027-01-11', '01:00'))
  })
})

describe('task reminders', () => {
  it('lists one 30 minutes before the due time', () => {
    expect(listRemindersAt('10:00', { tasks: [createTask({ dueTime: '18:00' })] })).toEqual([
      {
        id: 'task:task-1',
        at: toTimestamp('2027-01-09', '17:30'),
        title: 'Solve 40 questions',
        body: 'Due at 6:00 pm',
      },
    ])
  })

  it('keeps a reminder listed until its task is due', () => {
    expect(listRemindersAt('10:00', { tasks: [createTask({ dueTime: '10:15' })] })).toHaveLength(1)
  })

  it.each<Partial<Task>>([{ status: 'done' }, { dueTime: null }, { dueTime: '10:00' }])(
    'lists none at 10:00 for a task with %j',
    (overrides) => {
      expect(
        listRemindersAt('10:00', { tasks: [createTask({ dueTime: '18:00', ...overrides })] }),
      ).toEqual([])
    },
  )

  it('limits the total to 60, dropping the latest tasks', () => {
    const tasks = range(70, 0, -1).map((dayOffset) =>
      createTask({
        id: String(dayOffset),
        dueOn: addDays('2027-01-09', dayOffset),
        dueTime: '18:00',
      }),
    )

    const reminders = listRemindersAt('10:00', { planInput: DUE_TODAY, tasks })

    expect(reminders).toHaveLength(60)
    expect(reminders.at(-1).id).toBe('task:45')
  })
})
