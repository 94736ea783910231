export type SqlValue = string | number | Uint8Array | null

export interface SqlConnection {
  /** Runs one statement. Each result row holds its values in column order. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>
  close(): Promise<void>
}

export interface DatabaseFiles {
  /** Opens or creates the file, encrypted with `key` (64 hexadecimal digits). */
  open(fileName: string, key: string): Promise<SqlConnection>
  /** The file must be closed. Deleting an absent file succeeds. */
  delete(fileName: string): Promise<void>
}
