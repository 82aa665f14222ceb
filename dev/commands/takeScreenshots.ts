import { runCommand } from '../backend/runCommand';
import { startEmulators } from '../backend/startEmulators';
import { startMetro } from '../backend/startMetro';
import { createEnvironment, TEST_PORT_BASE } from '../environment';
import { runScenarios } from '../screenshots/runScenarios';

// Usage: npm run screenshots [-- <scenario>... --variant light|dark|german]
runCommand(async (addCleanup) => {
  const environment = createEnvironment(TEST_PORT_BASE);
  addCleanup(await startEmulators(environment));
  addCleanup(await startMetro(environment, 'preview'));
  return runScenarios(environment, addCleanup);
});
