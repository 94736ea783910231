import { asyncNoop } from 'es-toolkit'

import type { FileExporter } from '../../src/services/fileExporter'

/** Downloads the report as HTML, which the browser can print. */
export const browserFileExporter: FileExporter = {
  shareCsv: downloadFile,
  sharePdf: (fileName, html) => downloadFile(`${fileName}.html`, html),
  deleteExports: asyncNoop,
}

async function downloadFile(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([content]))
  link.download = fileName
  link.click()
}
