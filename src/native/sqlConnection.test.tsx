import { createSqlConnection } from './sqlConnection'

const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() }
const connection = createSqlConnection({ prepareAsync: async () => statement })

beforeEach(() => {
  jest.resetAllMocks()
  statement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [['task', 3]] })
})

it('returns each row as its values in column order', async () => {
  expect(await connection.execute('SELECT type, count(*) FROM records', [])).toEqual([['task', 3]])
})

it('binds the parameters to the statement', async () => {
  await connection.execute('SELECT ?, ?', ["Ohm's law", null])

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(["Ohm's law", null])
})

it('finalizes a statement that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('disk is full'))

  await expect(connection.execute('DELETE FROM records', [])).rejects.toThrow('disk is full')

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1)
})
