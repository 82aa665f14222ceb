import { systemClock } from '@belfry/core/time/clock';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { appointModeratorCommand } from './operator/appointModerator';
import { grantCreditsCommand } from './operator/grantCredits';
import { grantPlanCommand } from './operator/grantPlan';
import { loadInstitutionsCommand } from './operator/loadInstitutions';

const COMMANDS = new Map([
  ['load-institutions', loadInstitutionsCommand],
  ['grant-credits', grantCreditsCommand],
  ['grant-plan', grantPlanCommand],
  ['appoint-moderator', appointModeratorCommand],
]);

const USAGE = [
  'Usage: GCLOUD_PROJECT=<project id> npm run operator -- <command>',
  ...[...COMMANDS].map(([name, { usage }]) => `  ${name} ${usage}`),
].join('\n');

async function runOperatorCommand([name = '', ...args]: string[]): Promise<string> {
  const command = COMMANDS.get(name);
  if (command === undefined) throw new Error(USAGE);
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error(`GCLOUD_PROJECT is not set\n${USAGE}`);

  const app = initializeApp({ projectId });
  return command.run(
    { auth: getAuth(app), firestore: getFirestore(app), clock: systemClock },
    args,
  );
}

runOperatorCommand(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
