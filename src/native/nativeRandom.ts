import { getRandomBytesAsync, randomUUID } from 'expo-crypto'

import type { Random } from '../services/device'

export const nativeRandom: Random = {
  createUuid: randomUUID,
  // The synchronous `getRandomBytes` can fall back to `Math.random`.
  createBytes: getRandomBytesAsync,
}
