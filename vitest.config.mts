import { defineConfig } from 'vitest/config'

process.env.TZ = 'Asia/Kolkata'

// Vitest runs `.test.ts` files. Jest runs `.test.tsx` files, which need React Native or Expo.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{src,dev,scripts}/**/*.test.ts', 'tests/{properties,config}/**/*.test.ts'],
          testTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'integration',
          include: ['tests/integration/**/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
})
