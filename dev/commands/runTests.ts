import path from 'node:path';

import { runChildCommand } from '../backend/childProcess';
import { listMissingIndexes } from '../backend/listMissingIndexes';
import { runCommand } from '../backend/runCommand';
import { startEmulators } from '../backend/startEmulators';
import { createEnvironment, PROJECT_ID, TEST_PORT_BASE } from '../environment';

// Usage: npm test [-- <path filter>...]
runCommand(async (addCleanup) => {
  const pathFilters = process.argv.slice(2);
  const runnerArguments = pathFilters.length > 0 ? ['--passWithNoTests', ...pathFilters] : [];
  // The emulator starts a process for each function, and Vitest one for each file.
  process.env.NODE_COMPILE_CACHE = path.resolve('node_modules/.cache/node');
  const environment = createEnvironment(TEST_PORT_BASE);
  addCleanup(await startEmulators(environment));

  const vitestExitCode = await runChildCommand('vitest', ['run', ...runnerArguments]);
  const jestExitCode = await runChildCommand('jest', runnerArguments);
  const missingIndexes = await listMissingIndexes(environment, PROJECT_ID);
  for (const index of missingIndexes) console.error(`firestore.indexes.json lacks ${index}`);
  return vitestExitCode || jestExitCode || (missingIndexes.length > 0 ? 1 : 0);
});
