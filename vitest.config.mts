import { availableParallelism } from 'node:os';

import { defaultExclude, defineConfig } from 'vitest/config';

/** These use no emulator and keep no module state, so their files can share a process. */
const PURE_TESTS = ['core/**/*.test.ts', 'dev/simulators/**/*.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The default leaves one core unused, which is half of a 2-core machine.
    maxWorkers: Math.min(availableParallelism(), 3),
    projects: [
      { extends: true, test: { name: 'core', include: PURE_TESTS, isolate: false } },
      {
        extends: true,
        test: {
          name: 'app',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, ...PURE_TESTS],
        },
      },
    ],
  },
});
