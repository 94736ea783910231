export interface FileExporter {
  /** Writes `csv` to the cache and opens the share sheet. */
  shareCsv(fileName: string, csv: string): Promise<void>
  /** Prints `html` to an A4 PDF in the cache and opens the share sheet. */
  sharePdf(fileName: string, html: string): Promise<void>
  /** Deletes every exported file. Exports are not encrypted. */
  deleteExports(): Promise<void>
}
