import { nativeRandom } from './nativeRandom'

jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(7),
}))

it('reads bytes from the asynchronous generator, which has no insecure fallback', async () => {
  expect(await nativeRandom.createBytes(3)).toEqual(Uint8Array.of(7, 7, 7))
})
