import { availableParallelism } from 'node:os';

import { defaultExclude, defineConfig } from 'vitest/config';

/** These mock a module or rely on a module's hooks. All other files share a process, which is faster. */
const ISOLATED_TESTS = ['test/rules/*.test.ts', 'src/account/*.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The Firestore emulator sometimes corrupts a gRPC listen stream, which stalls its client for a minute.
    retry: 2,
    // The default leaves one core unused, which is half of a 2-core machine.
    maxWorkers: Math.min(availableParallelism(), 3),
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_TESTS],
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: ISOLATED_TESTS } },
    ],
  },
});
