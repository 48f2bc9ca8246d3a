import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = '**/*.emulator.test.ts';
/** Tests that mock a module, and so cannot share loaded modules with other files. */
const ISOLATED_TESTS = '**/*.isolated.test.ts';

export default defineConfig({
  test: {
    // The phone's `test` directory holds its Jest suites.
    exclude: ['**/node_modules/**', '.cache/**', 'apps/phone/test/**'],
    // Loading both apps takes longer than most files' tests.
    isolate: false,
    setupFiles: ['e2e/support/restore-timers.ts'],
    restoreMocks: true,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['**/*.test.ts'],
          exclude: [EMULATOR_TESTS, ISOLATED_TESTS],
        },
      },
      { extends: true, test: { name: 'isolated', include: [ISOLATED_TESTS], isolate: true } },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: [EMULATOR_TESTS],
          // Under concurrent writes the Firestore emulator occasionally corrupts a listener's stream.
          retry: 2,
          testTimeout: 90_000,
          hookTimeout: 90_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
