import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import { nativeFileExporter } from './nativeFileExporter'

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

function getSharedFile() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall
  return new File(uri)
}

beforeEach(() => {
  Paths.cache.list().forEach((entry) => entry.delete())
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'random-name.pdf')
    await file.write(`PDF of ${html}`)
    return { uri: file.uri, numberOfPages: 1 }
  })
})

it('shares a CSV as UTF-8 with its byte order mark', async () => {
  await nativeFileExporter.shareCsv('study.csv', '\uFEFFλ')

  expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xce, 0xbb])
})

it('prints on A4', async () => {
  await nativeFileExporter.sharePdf('report.pdf', 'January')

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  )
})

it('shares a PDF under the given file name', async () => {
  await nativeFileExporter.sharePdf('report.pdf', 'January')

  expect(getSharedFile().name).toBe('report.pdf')
})

it('replaces an earlier PDF of the same name', async () => {
  await nativeFileExporter.sharePdf('report.pdf', 'January')

  await nativeFileExporter.sharePdf('report.pdf', 'February')

  expect(await getSharedFile().text()).toBe('PDF of February')
})

it('leaves nothing in the cache after deleting the exports', async () => {
  await nativeFileExporter.shareCsv('study.csv', 'Topic')
  await nativeFileExporter.sharePdf('report.pdf', 'January')

  await nativeFileExporter.deleteExports()

  expect(Paths.cache.list()).toEqual([])
})

it('succeeds in deleting when nothing was exported', async () => {
  await expect(nativeFileExporter.deleteExports()).resolves.toBeUndefined()
})
