import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = '**/*.emulator.test.ts';
// The phone's `test` directory holds its Jest suites.
const IGNORED = ['**/node_modules/**', 'apps/phone/test/**'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'node',
          include: ['**/*.test.ts'],
          exclude: [...IGNORED, EMULATOR_TESTS],
          testTimeout: 30_000,
          hookTimeout: 30_000,
          expect: { poll: { timeout: 10_000, interval: 20 } },
        },
      },
      {
        test: {
          name: 'emulator',
          include: [EMULATOR_TESTS],
          exclude: IGNORED,
          // Under concurrent writes the Firestore emulator occasionally corrupts a listener's stream.
          retry: 2,
          testTimeout: 90_000,
          hookTimeout: 90_000,
          expect: { poll: { timeout: 30_000, interval: 50 } },
        },
      },
    ],
  },
});
