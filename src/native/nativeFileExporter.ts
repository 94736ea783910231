import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import type { FileExporter } from '../services/fileExporter'

// In points. Only iOS reads `margins`; Android takes them from the HTML's `@page` rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } }

/** A file outlives the share sheet, because an Android app can read it after the sheet closes. */
export const nativeFileExporter: FileExporter = {
  async shareCsv(fileName, csv) {
    const file = prepareExportFile(fileName)
    // Written as bytes, because iOS's string conversion can drop a leading byte order mark.
    await file.write(new TextEncoder().encode(csv))
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })
  },

  async sharePdf(fileName, html) {
    const file = prepareExportFile(fileName)
    // expo-print chooses a random file name, which the recipient would see.
    const { uri } = await printToFileAsync({ html, ...A4_PAGE })
    await new File(uri).move(file, { overwrite: true })
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  },

  async deleteExports() {
    const directory = getExportDirectory()
    if (directory.exists) directory.delete()
  },
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports')
}

function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory()
  directory.create({ idempotent: true })
  return new File(directory, fileName)
}
