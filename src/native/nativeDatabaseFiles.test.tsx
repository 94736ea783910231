import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'

import { nativeDatabaseFiles } from './nativeDatabaseFiles'

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }))

const KEY = '0123456789abcdef'.repeat(4)
const stateByFileName = new Map<string, 'open' | 'closed'>()
const execAsync = jest.fn()
const getFirstAsync = jest.fn()

beforeEach(() => {
  jest.resetAllMocks()
  stateByFileName.clear()
  getFirstAsync.mockResolvedValue({ cipher_version: '4.7.0 community' })
  jest.mocked(openDatabaseAsync).mockImplementation(async (fileName) => {
    stateByFileName.set(fileName, 'open')
    return { execAsync, getFirstAsync, closeAsync: () => stateByFileName.set(fileName, 'closed') }
  })
  jest.mocked(deleteDatabaseAsync).mockImplementation(async (fileName) => {
    if (stateByFileName.get(fileName) !== 'closed') throw new Error('file is open or absent')
    stateByFileName.delete(fileName)
  })
})

describe('open', () => {
  it('sets the raw key before any other statement', async () => {
    await nativeDatabaseFiles.open('account.db', KEY)

    expect(execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${KEY}'"`)
  })

  it('enables write-ahead logging', async () => {
    await nativeDatabaseFiles.open('account.db', KEY)

    expect(execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL')
  })

  it('rejects a build without SQLCipher', async () => {
    getFirstAsync.mockResolvedValue(null)

    await expect(nativeDatabaseFiles.open('account.db', KEY)).rejects.toThrow('useSQLCipher')
  })

  it('rejects a key that SQLCipher would treat as a passphrase', async () => {
    await expect(nativeDatabaseFiles.open('account.db', 'abc')).rejects.toThrow(
      'key must be 64 hexadecimal digits, got 3 characters',
    )
  })

  it('closes a file that the key does not decrypt', async () => {
    execAsync.mockResolvedValueOnce(undefined).mockRejectedValue(new Error('not a database'))

    await expect(nativeDatabaseFiles.open('account.db', KEY)).rejects.toThrow('not a database')

    expect(stateByFileName.get('account.db')).toBe('closed')
  })
})

describe('delete', () => {
  it('deletes a closed file', async () => {
    const connection = await nativeDatabaseFiles.open('account.db', KEY)
    await connection.close()

    await nativeDatabaseFiles.delete('account.db')

    expect(stateByFileName.has('account.db')).toBe(false)
  })

  it('succeeds for an absent file', async () => {
    await expect(nativeDatabaseFiles.delete('account.db')).resolves.toBeUndefined()
  })

  it('rejects when the file cannot be deleted', async () => {
    jest.mocked(deleteDatabaseAsync).mockRejectedValue(new Error('Unable to delete'))

    await expect(nativeDatabaseFiles.delete('account.db')).rejects.toThrow('Unable to delete')
  })
})
