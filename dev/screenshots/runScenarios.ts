import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from 'playwright-core';
import { z } from 'zod';

import { CHROMIUM_ARGUMENTS, findChromium } from '../backend/chromium';
import type { StopService } from '../backend/childProcess';
import { loadFirestoreRules } from '../backend/loadFirestoreRules';
import type { AddCleanup } from '../backend/runCommand';
import { startDemoServers } from '../backend/startDemoServers';
import type { DevEnvironment } from '../environment';
import { seedInstitutions } from '../seed/seedEmulators';
import { Preview, type Scenario } from './Preview';
import { VARIANTS, type VariantName } from './variants';

function parseSelection(): { scenarioNames: string[]; variantNames: VariantName[] } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true } },
  });
  const allScenarioNames = readdirSync('dev/screenshots/scenarios').map(
    (file) => path.parse(file).name,
  );
  const allVariantNames = Object.keys(VARIANTS) as VariantName[];
  return {
    scenarioNames:
      positionals.length > 0
        ? z.enum(allScenarioNames).array().parse(positionals)
        : allScenarioNames,
    variantNames: z
      .enum(allVariantNames)
      .array()
      .parse(values.variant ?? allVariantNames),
  };
}

/** Runs the scenarios that the command line selects, each with new simulators. Returns the exit code. */
export async function runScenarios(
  environment: DevEnvironment,
  addCleanup: AddCleanup,
): Promise<number> {
  const { scenarioNames, variantNames } = parseSelection();
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  addCleanup(() => browser.close());
  let exitCode = 0;

  for (const variantName of variantNames) {
    for (const scenarioName of scenarioNames) {
      const cleanups: StopService[] = [];
      const backend = await startDemoServers(environment, (cleanup) => cleanups.push(cleanup));
      // A failed scenario can leave Firestore refusing every request.
      await loadFirestoreRules(environment);
      await seedInstitutions(backend.services, backend.institutions);
      const preview = await Preview.open(browser, backend, variantName);
      try {
        const scenario = (await import(`./scenarios/${scenarioName}.ts`)) as Scenario;
        await scenario.runScenario(preview);
        console.log(`${variantName}: ${scenarioName}`);
      } catch (error) {
        exitCode = 1;
        console.error(`${variantName}: ${scenarioName} failed`, error);
        await preview.capture(`${scenarioName}-FAILED`);
      }
      await preview.page.close();
      await Promise.all(cleanups.map((cleanup) => cleanup()));
    }
  }
  return exitCode;
}
