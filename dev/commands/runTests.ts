import { runChildCommand } from '../backend/childProcess';
import { runCommand } from '../backend/runCommand';
import { startEmulators } from '../backend/startEmulators';
import { createEnvironment, TEST_PORT_BASE } from '../environment';

// Usage: npm test [-- <path filter>...]
runCommand(async (addCleanup) => {
  const pathFilters = process.argv.slice(2);
  const runnerArguments = pathFilters.length > 0 ? ['--passWithNoTests', ...pathFilters] : [];
  addCleanup(await startEmulators(createEnvironment(TEST_PORT_BASE)));

  const vitestExitCode = await runChildCommand('vitest', ['run', ...runnerArguments]);
  const jestExitCode = await runChildCommand('jest', runnerArguments);
  return vitestExitCode || jestExitCode;
});
