import { availableParallelism } from 'node:os';

import { defaultExclude, defineConfig } from 'vitest/config';

/** These mock a module or rely on a module's hooks. Other files share a process, which is faster. */
const ISOLATED_TESTS = ['test/rules/*.test.ts', 'src/account/*.test.ts', 'src/platform/*.test.ts'];
const CLIENT_TESTS = ['src/**/*.test.ts', 'extension/**/*.test.ts'];

/** The Firestore emulator sometimes corrupts a client's listen stream; see docs/testing.md. */
const CLIENT_RETRY_COUNT = 2;

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The default leaves one core unused, which is half of a 2-core machine.
    maxWorkers: Math.min(availableParallelism(), 3),
    projects: [
      { name: 'isolated', include: ISOLATED_TESTS, retry: CLIENT_RETRY_COUNT },
      {
        name: 'client',
        include: CLIENT_TESTS,
        exclude: [...defaultExclude, ...ISOLATED_TESTS],
        retry: CLIENT_RETRY_COUNT,
        isolate: false,
      },
      {
        name: 'server',
        include: ['**/*.test.ts'],
        exclude: [...defaultExclude, ...ISOLATED_TESTS, ...CLIENT_TESTS],
        isolate: false,
      },
    ].map((test) => ({ extends: true as const, test })),
  },
});
