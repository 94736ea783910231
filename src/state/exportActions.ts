import { sortBy } from 'es-toolkit'

import { buildCsv } from '../export/csv'
import type { ExportData } from '../export/exportData'
import { buildReportHtml } from '../export/reportHtml'
import { mergeNotesByTopic } from '../notes/topicNote'
import { listRecords } from '../storage/recordQueries'
import type { Account } from './account'
import { selectStreak, selectTasks, selectToday, selectTotalXp } from './selectors'

export type ExportFormat = 'csv' | 'pdf'

export async function shareExport(account: Account, format: ExportFormat): Promise<void> {
  const { fileExporter } = account.services
  const data = await loadExportData(account)
  const fileName = `smaran-${data.today}.${format}`
  if (format === 'csv') await fileExporter.shareCsv(fileName, buildCsv(data))
  else await fileExporter.sharePdf(fileName, buildReportHtml(data))
}

function loadExportData({ database, store }: Account): Promise<ExportData> {
  return database.read(async (queries) => {
    const state = store.getState()
    const sessionRecords = await listRecords(queries, 'study_session')
    return {
      today: selectToday(state),
      profile: state.profile,
      totalXp: selectTotalXp(state),
      streak: selectStreak(state),
      progressByTopicId: state.progressByTopicId,
      studyMinutesByDate: state.studyMinutesByDate,
      notesByTopicId: mergeNotesByTopic(await listRecords(queries, 'topic_note')),
      sessions: sortBy(
        sessionRecords.map(({ data }) => data),
        ['recordedOn', 'startedAt'],
      ),
      mockTests: state.mockTests,
      tasks: sortBy(selectTasks(state), ['createdAt']),
    }
  })
}
