import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { runCommand } from '../backend/runCommand';
import { runScheduledFunction } from '../backend/runScheduledFunction';
import { startDemoServers, type DemoBackend } from '../backend/startDemoServers';
import { getStateDirectory, startEmulators } from '../backend/startEmulators';
import { startMetro } from '../backend/startMetro';
import { createEnvironment, DEVELOPMENT_PORT_BASE, getOrigin, LOOPBACK_HOST } from '../environment';
import { buildDevExtension } from '../extension/buildDevExtension';
import { seedEmulators } from '../seed/seedEmulators';
import { MODERATOR_LOGIN, PORTAL_LOGIN, STUDENT_LOGIN } from '../testLogins';

const DISPATCH_INTERVAL_MS = 5000;
const EXTENSION_DIRECTORY = 'dev/extension/build';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (lanAddress === undefined)
    throw new Error('--lan needs a network interface with an IPv4 address');
  return lanAddress.address;
}

function printSummary({ environment, simulators }: DemoBackend): void {
  console.log(`
Belfry is running. Ctrl-C stops everything.

  Browser preview     ${getOrigin(environment, 'preview')}
  Metro (phone)       ${getOrigin(environment, 'metro')}
  Auth emulator       ${getOrigin(environment, 'auth')}
  Firestore emulator  ${getOrigin(environment, 'firestore')}
  Functions emulator  ${getOrigin(environment, 'functions')}
  TISS simulator      ${simulators.tiss.portal.baseUrl}
  Moodle simulator    ${simulators.moodle.portal.baseUrl}
  Banner simulator    ${simulators.banner.portal.baseUrl}
  Canvas simulator    ${simulators.canvas.portal.baseUrl}
  Calendar feed       ${simulators.calendarFeed.feedUrl}
  Chrome extension    ${EXTENSION_DIRECTORY} (load it unpacked)
  Logs                ${getStateDirectory(environment)}

  Belfry student      ${STUDENT_LOGIN.email} / ${STUDENT_LOGIN.password}
  Belfry moderator    ${MODERATOR_LOGIN.email} / ${MODERATOR_LOGIN.password}
  University portals  ${PORTAL_LOGIN.username} / ${PORTAL_LOGIN.password}, TOTP secret ${PORTAL_LOGIN.totpSecret}

After you schedule a job, \`npm run dev:advance-job\` moves it to a minute from now.`);
}

runCommand(async (addCleanup) => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const environment = createEnvironment(
    DEVELOPMENT_PORT_BASE,
    values.lan ? findLanAddress() : LOOPBACK_HOST,
  );

  console.log('Starting the Firebase emulators, the simulators and Metro…');
  addCleanup(await startEmulators(environment));
  const backend = await startDemoServers(environment, addCleanup);
  await Promise.all([
    seedEmulators(backend.services, backend.institutions),
    startMetro(environment, 'metro').then(addCleanup),
    startMetro(environment, 'preview').then(addCleanup),
  ]);
  buildDevExtension(environment, EXTENSION_DIRECTORY);
  printSummary(backend);

  for (;;) {
    await runScheduledFunction(environment, 'dispatchDueJobs').catch(console.error);
    await sleep(DISPATCH_INTERVAL_MS);
  }
});
