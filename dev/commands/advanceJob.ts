import { registrationJobSchema } from '@belfry/core/model/job';

import { runCommand } from '../backend/runCommand';
import { createEnvironment, DEVELOPMENT_PORT_BASE, getOrigin } from '../environment';

// Usage: npm run dev:advance-job [-- <job id>]
runCommand(async () => {
  const origin = getOrigin(createEnvironment(DEVELOPMENT_PORT_BASE), 'control');
  const body = JSON.stringify({ jobId: process.argv[2] });
  const response = await fetch(`${origin}/advance-job`, { method: 'POST', body }).catch(
    (cause: unknown) => {
      throw new Error(`No control server at ${origin}; start \`npm run dev\` first`, { cause });
    },
  );
  if (!response.ok) {
    console.error(await response.text());
    return 1;
  }
  const job = registrationJobSchema.parse(await response.json());
  console.log(
    `"${job.targetTitle}" now opens and runs at ${new Date(job.runAt).toLocaleTimeString()}.`,
  );
  return 0;
});
