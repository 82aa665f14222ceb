import { onRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { createFunctions } from '../../functions/src/createFunctions';
import { createDevServerServices } from './createDevServerServices';

const functions = createFunctions(createDevServerServices());

/** The emulator never fires `onSchedule`; `POST /runScheduled/<name>` runs such a function once. */
const runScheduled = onRequest({ timeoutSeconds: 540 }, async (request, response) => {
  const scheduledFunction = functions[request.path.slice(1)] as ScheduleFunction | undefined;
  await scheduledFunction?.run({ scheduleTime: new Date().toISOString() });
  response.sendStatus(scheduledFunction === undefined ? 404 : 204);
});

export = { ...functions, runScheduled };
